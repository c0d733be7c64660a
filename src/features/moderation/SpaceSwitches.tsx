import { SPACES, type Space } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowsCard } from '../../shared/components/Card';
import { RetryBanner } from '../../shared/components/RetryBanner';
import { SwitchRow } from '../../shared/components/Row';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { Skeleton } from '../../shared/components/Skeleton';
import { useDepartment } from '../../shared/hooks/department/useDepartment';
import { useShownDepartment } from '../../shared/hooks/queue/useShown';
import { enqueue } from '../../shared/offline/queue';
import { spaceTones } from '../../shared/theme';
import { showErrorToast } from '../../store/toast';
import { styles } from './moderation.styles';

function switchComments(space: Space, commentsEnabled: boolean): void {
  enqueue({ type: 'toggleComments', payload: { space, commentsEnabled } }).catch(showErrorToast);
}

export function SpaceSwitches() {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionLabel>{t('moderation.switches')}</SectionLabel>
      <Switches />
    </View>
  );
}

function Switches() {
  const { t } = useTranslation();
  const { data, error, refetch } = useDepartment();
  const spaces = useShownDepartment(data)?.spaces;
  if (!spaces)
    return error ? <RetryBanner error={error} onRetry={refetch} /> : <Skeleton cards={1} />;

  return (
    <RowsCard>
      {SPACES.map((space) => (
        <SwitchRow
          key={space}
          icon="commentSwitch"
          tone={spaceTones[space]}
          label={t(`common.spaceInFull.${space}`)}
          hint={t(spaces[space].commentsEnabled ? 'moderation.switchOn' : 'comments.off')}
          value={spaces[space].commentsEnabled}
          onChange={(isOn) => switchComments(space, isOn)}
        />
      ))}
    </RowsCard>
  );
}
