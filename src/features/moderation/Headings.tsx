import type { Moderation } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowsCard } from '../../shared/components/Card';
import { Row } from '../../shared/components/Row';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { Text } from '../../shared/components/Text';
import { colors } from '../../shared/theme';
import { styles } from './moderation.styles';

export function ReportedHeading({ reported, reportedTotal: count }: Moderation) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionLabel>{t('moderation.reported', { count })}</SectionLabel>
      {count > reported.length && (
        <Text variant="detail" color={colors.muted}>
          {t('moderation.moreReports', { count: count - reported.length })}
        </Text>
      )}
      {count === 0 && (
        <RowsCard>
          <Row
            icon="moderation"
            tone="green"
            label={t('moderation.noReports')}
            hint={t('moderation.noReportsHint')}
          />
        </RowsCard>
      )}
    </View>
  );
}

export function LatestHeading({ latest }: Moderation) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionLabel>{t('moderation.latest')}</SectionLabel>
      {latest.length === 0 && (
        <RowsCard>
          <Row
            icon="comment"
            tone="grey"
            label={t('moderation.noLatest')}
            hint={t('moderation.noLatestHint')}
          />
        </RowsCard>
      )}
    </View>
  );
}
