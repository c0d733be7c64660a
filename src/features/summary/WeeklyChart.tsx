import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../shared/components/Card';
import { Text } from '../../shared/components/Text';
import { colors, spacing } from '../../shared/theme';
import { formatDay } from '../../shared/utils/dates';

const TALLEST_BAR = 112;

export function WeeklyChart({ weekStarts, counts }: { weekStarts: string[]; counts: number[] }) {
  const { t } = useTranslation();
  const busiest = Math.max(...counts);

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('summary.perWeek')}
      </Text>
      <View style={styles.weeks}>
        {weekStarts.map((start, index) => {
          const count = counts[index] ?? 0;
          const day = formatDay(start);
          const isPast = index < weekStarts.length - 1;
          return (
            <View
              key={start}
              accessible
              role="img"
              aria-label={t('summary.week', { day, count })}
              style={styles.week}
            >
              <Text variant="pill" centered>
                {count}
              </Text>
              <View
                style={[
                  styles.bar,
                  isPast && styles.past,
                  { height: (count / busiest) * TALLEST_BAR },
                ]}
              />
              <Text
                variant="detail"
                color={colors.muted}
                centered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                style={styles.day}
              >
                {day}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -5 },
  week: { flex: 1, gap: spacing.tight },
  bar: {
    minHeight: 2,
    marginHorizontal: 5,
    borderRadius: 2,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: colors.action,
  },
  past: { opacity: 0.4 },
  day: { fontSize: 12 },
});
