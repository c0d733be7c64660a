import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilePreview } from '../../../shared/components/attachment/FilePreview';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { TextLink } from '../../../shared/components/TextLink';
import { saveDraft, setDraftFile } from '../../../shared/drafts';
import { useCachedFile } from '../../../shared/hooks/notices/useCachedFile';
import { formatDuration } from '../../../shared/utils/dates';
import { formatSize } from '../../../shared/utils/fileSize';
import { confirm } from '../../../store/dialog';
import type { Draft } from '../../../store/drafts';
import { showErrorToast } from '../../../store/toast';
import { styles } from '../compose.styles';
import { copyOriginal, lacksOwnCopy } from './copyOriginal';
import { FileRow } from './FileRow';

interface Props {
  draft: Draft;
  onReplace(): void;
  disabled: boolean;
}

/** The attachment of a notice being edited is previewed only if the phone already has it. */
function usePathOnPhone({ noticeId, file, original }: Draft): string | undefined {
  const cached = useCachedFile(original ?? { id: noticeId, attachment: null });
  if (file !== 'original') return file?.path;
  return cached.status === 'ready' ? cached.path : undefined;
}

export function AttachedFile({ draft, onReplace, disabled }: Props) {
  const { t } = useTranslation();
  const path = usePathOnPhone(draft);
  const file = draft.file === 'original' ? draft.original?.attachment : draft.file;
  if (!file) return null;

  const { kind, name, sizeBytes, durationSec } = file;
  const facts = [formatSize(sizeBytes), durationSec && formatDuration(durationSec)];
  const button = { variant: 'outline', compact: true, disabled, style: styles.fileButton } as const;

  /** It asks first, because a scan, photo or recording made here exists nowhere else. */
  async function remove() {
    const isSure = await confirm({
      icon: 'delete',
      tone: 'red',
      title: t('compose.attachment.removeTitle'),
      message: name,
      action: t('compose.attachment.remove'),
    });
    if (!isSure) return;
    await saveDraft(draft);
    await setDraftFile(draft.noticeId, null);
  }

  return (
    <Card style={styles.fileCard}>
      <FileRow kind={kind} name={name} detail={facts.filter(Boolean).join(' · ')} />
      {path && <FilePreview file={{ ...file, path }} />}
      {lacksOwnCopy(draft) && !disabled && (
        <Banner icon="download" tone="amber" message={t('compose.attachment.notOnPhone')}>
          <TextLink
            label={t('common.retry')}
            onPress={() => copyOriginal(draft).catch(showErrorToast)}
          />
        </Banner>
      )}
      <View style={styles.fileButtons}>
        <Button
          label={t('compose.attachment.replace')}
          icon="move"
          onPress={onReplace}
          {...button}
        />
        <Button
          label={t('compose.attachment.remove')}
          icon="delete"
          onPress={() => remove().catch(showErrorToast)}
          {...button}
        />
      </View>
    </Card>
  );
}
