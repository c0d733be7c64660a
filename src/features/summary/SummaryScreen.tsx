import { SUMMARY_DAYS, type Summary } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../shared/components/Banner';
import { Card } from '../../shared/components/Card';
import { EmptyState } from '../../shared/components/EmptyState';
import { ErrorState } from '../../shared/components/ErrorState';
import { Header } from '../../shared/components/Header';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { Skeleton } from '../../shared/components/Skeleton';
import { Text } from '../../shared/components/Text';
import { TintedIcon } from '../../shared/components/TintedIcon';
import { useMember } from '../../shared/hooks/account/useUser';
import { useSummary } from '../../shared/hooks/department/useSummary';
import { colors, type IconName, type Tone } from '../../shared/theme';
import { formatAge } from '../../shared/utils/dates';
import { useClockStore } from '../../store/clock';
import { MostViewed } from './MostViewed';
import { styles } from './summary.styles';
import { WeeklyChart } from './WeeklyChart';

export function SummaryScreen() {
  const { t } = useTranslation();
  const { data: summary, error, isPending, refetch } = useSummary();

  return (
    <Screen>
      <Header title={t('common.tabs.Summary')} />
      <ScreenBody>
        {isPending && <Skeleton />}
        {error && !summary && <ErrorState error={error} onRetry={refetch} />}
        {summary && <OfflineBanner message={t('summary.offline')} />}
        {summary && <Figures summary={summary} />}
      </ScreenBody>
    </Screen>
  );
}

function Figures({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { departmentName } = useMember();
  const age = useClockStore(({ now }) => formatAge(summary.updatedAt, now).toLowerCase());
  const noticeCount = summary.weeklyCounts.reduce((total, count) => total + count, 0);

  if (noticeCount === 0) {
    return (
      <EmptyState
        icon="summary"
        title={t('summary.empty.title')}
        message={t('summary.empty.message')}
      />
    );
  }

  return (
    <>
      <Text variant="detail" color={colors.muted} centered>
        {t('summary.period', { department: departmentName, days: SUMMARY_DAYS, age })}
      </Text>
      <View style={styles.totals}>
        <Total icon="board" tone="blue" label={t('summary.notices')} count={noticeCount} />
        <Total
          icon="reaction"
          tone="green"
          label={t('summary.reactions')}
          count={summary.totalReactions}
        />
      </View>
      <WeeklyChart weekStarts={summary.weekStarts} counts={summary.weeklyCounts} />
      {summary.topNotices.length > 0 && <MostViewed notices={summary.topNotices} />}
    </>
  );
}

interface TotalProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
}

function Total({ icon, tone, label, count }: TotalProps) {
  return (
    <Card accessible style={styles.total}>
      <TintedIcon icon={icon} tone={tone} size={36} square />
      <View>
        <Text variant="label" color={colors.muted}>
          {label}
        </Text>
        <Text variant="title">{count}</Text>
      </View>
    </Card>
  );
}
