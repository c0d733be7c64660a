import type { NoticeCounts } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Figure } from './Figure';

export function CardCounts({ counts, showsReach }: { counts: NoticeCounts; showsReach: boolean }) {
  const reactions = Object.values(counts.reactionCounts).reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.counts}>
      <Count of="reaction" count={reactions} />
      <Count of="comment" count={counts.commentCount} />
      {showsReach && <Count of="view" count={counts.viewCount} />}
      {showsReach && <Count of="download" count={counts.downloadCount} />}
    </View>
  );
}

function Count({ of, count }: { of: 'reaction' | 'comment' | 'view' | 'download'; count: number }) {
  const { t } = useTranslation();
  return <Figure icon={of} text={String(count)} aria-label={t(`notice.counts.${of}`, { count })} />;
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap },
});
