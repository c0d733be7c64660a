import { MAX_SCAN_PAGES } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import { Banner } from '../../../shared/components/Banner';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/theme';
import type { ScanPage } from '../../../store/scan';
import { showErrorToast } from '../../../store/toast';
import { movePage } from '../scan/pages';
import { AddPageTile } from './AddPageTile';
import { PageCard } from './PageCard';
import { styles } from './pages.styles';

type Tile = ScanPage | 'add';

const keyOf = (tile: Tile) => (tile === 'add' ? tile : tile.id);

interface Props {
  pages: ScanPage[];
  hasFailed(page: ScanPage): boolean;
  onPressPage(page: ScanPage): void;
  onAdd(): void;
}

export function PageGrid({ pages, hasFailed, onPressPage, onAdd }: Props) {
  const { t } = useTranslation();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const isFull = pages.length >= MAX_SCAN_PAGES;
  const tiles: Tile[] = isFull ? pages : [...pages, 'add'];

  function renderTile({ item, index }: SortableGridRenderItemInfo<Tile>) {
    if (item === 'add') return <AddPageTile onPress={onAdd} />;
    return (
      <PageCard
        page={item}
        index={index}
        total={pages.length}
        hasFailed={hasFailed(item)}
        onPress={() => onPressPage(item)}
      />
    );
  }

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.grid}>
      <Text variant="detail" color={colors.muted} centered>
        {t('scanner.pages.hint')}
      </Text>
      <Sortable.Grid
        data={tiles}
        keyExtractor={keyOf}
        renderItem={renderTile}
        onDragEnd={({ key, toIndex }) => void movePage(key, toIndex).catch(showErrorToast)}
        columns={2}
        columnGap={spacing.gap}
        rowGap={spacing.gap}
        scrollableRef={scroller}
        activeItemScale={1.05}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        customHandle
        hapticsEnabled
      />
      {isFull && (
        <Banner
          icon="info"
          tone="blue"
          message={t('scanner.limit.title', { max: MAX_SCAN_PAGES })}
        />
      )}
    </Animated.ScrollView>
  );
}
