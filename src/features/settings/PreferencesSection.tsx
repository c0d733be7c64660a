import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared/components/Banner';
import { Row, SwitchRow } from '../../shared/components/Row';
import { TextLink } from '../../shared/components/TextLink';
import { useUpdateProfile } from '../../shared/hooks/account/useAccount';
import { useUser } from '../../shared/hooks/account/useUser';
import { usePushPermission } from '../../shared/hooks/push/usePushPermission';
import { clearCache, useCacheTotals } from '../../shared/offline/cache';
import { formatSize } from '../../shared/utils/fileSize';
import { confirm } from '../../store/dialog';
import { showErrorToast } from '../../store/toast';
import { Section } from './Section';

export function PreferencesSection() {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.sections.preferences')}>
      <PushRow />
      <SavedRow />
    </Section>
  );
}

function PushRow() {
  const { t } = useTranslation();
  const user = useUser();
  const permission = usePushPermission();
  const update = useUpdateProfile();
  const isOn = update.isPending ? Boolean(update.variables.pushEnabled) : user.pushEnabled;

  return (
    <>
      <SwitchRow
        icon="push"
        tone="green"
        label={t('settings.push.label')}
        hint={t('settings.push.hint')}
        value={isOn}
        onChange={(pushEnabled) => update.mutate({ pushEnabled }, { onError: showErrorToast })}
      />
      {isOn && permission.isRefused && (
        <Banner icon="info" tone="amber" message={t('settings.push.refused')}>
          <TextLink
            label={permission.canAskAgain ? t('settings.push.allow') : t('common.openSettings')}
            onPress={permission.allow}
          />
        </Banner>
      )}
    </>
  );
}

function SavedRow() {
  const { t } = useTranslation();
  const { noticeCount, sizeBytes } = useCacheTotals();
  const totals = t('settings.saved.totals', { count: noticeCount, size: formatSize(sizeBytes) });

  async function clear() {
    const isSure = await confirm({
      icon: 'saved',
      tone: 'blue',
      title: t('settings.saved.title'),
      message: t('settings.saved.message'),
      action: t('common.clear'),
    });
    if (isSure) await clearCache();
  }

  return (
    <Row
      icon="saved"
      tone="blue"
      label={t('settings.saved.label')}
      hint={noticeCount > 0 ? totals : t('settings.saved.none')}
    >
      {noticeCount > 0 && (
        <TextLink label={t('common.clear')} onPress={() => clear().catch(showErrorToast)} />
      )}
    </Row>
  );
}
