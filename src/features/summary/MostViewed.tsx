import type { TopNotice } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../shared/components/Card';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { colors, radius, sizes, spacing, tones } from '../../shared/theme';
import { formatDay } from '../../shared/utils/dates';

export function MostViewed({ notices }: { notices: TopNotice[] }) {
  const { t } = useTranslation();
  const mostViews = Math.max(1, ...notices.map((notice) => notice.viewCount));

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('summary.mostViewed')}
      </Text>
      {notices.map((notice, index) => (
        <Place key={notice.id} place={index + 1} notice={notice} mostViews={mostViews} />
      ))}
    </Card>
  );
}

interface PlaceProps {
  place: number;
  notice: TopNotice;
  mostViews: number;
}

function Place({ place, notice, mostViews }: PlaceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access, viewCount } = notice;
  const canOpen = access === 'open';
  const title = canOpen
    ? (notice.title ?? '')
    : t(`summary.${access}`, { day: formatDay(notice.createdAt) });
  const label = t('summary.place', { place, title, count: viewCount });
  const tone = canOpen ? tones.green : tones.grey;

  return (
    <Touchable
      aria-label={label}
      disabled={!canOpen}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      style={styles.place}
    >
      <View style={[styles.number, { backgroundColor: tone.tint }]}>
        <Text variant="pill" color={tone.color}>
          {place}
        </Text>
      </View>
      <View aria-hidden style={styles.figures}>
        <View style={styles.words}>
          <Text
            variant="bodyStrong"
            color={canOpen ? colors.text : colors.muted}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="detail" color={colors.muted}>
            {viewCount}
          </Text>
        </View>
        <ProgressBar fraction={viewCount / mostViews} label={label} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  figures: { flex: 1, gap: spacing.tight },
  words: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1, fontSize: 14 },
});
