import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import type { ScanPage } from '../../../store/scan';
import { GridButton } from './GridButton';
import { deleteWithUndo, moveActions } from './pageActions';
import { PageFace } from './PageFace';
import { styles } from './pages.styles';

const LIFTED_TILT_DEGREES = 2;
const BORDER_COLORS = [colors.card, colors.action];

interface Props {
  page: ScanPage;
  index: number;
  total: number;
  hasFailed: boolean;
  onPress(): void;
}

function purposeOf(page: ScanPage, hasFailed: boolean) {
  if (page.isReady) return page.needsLook ? 'adjustUnsure' : 'adjust';
  return hasFailed ? 'retry' : 'preparing';
}

export function PageCard({ page, index, total, hasFailed, onPress }: Props) {
  const { t } = useTranslation();
  const { activationAnimationProgress: lift } = useItemContext();
  const number = index + 1;

  const lifted = useAnimatedStyle(() => ({
    borderColor: interpolateColor(lift.value, [0, 1], BORDER_COLORS),
    transform: [{ rotate: `${lift.value * LIFTED_TILT_DEGREES}deg` }],
  }));

  return (
    <Sortable.Handle>
      <Animated.View style={[styles.tile, styles.card, lifted]}>
        <GridButton
          label={t(`scanner.pages.${purposeOf(page, hasFailed)}`, { number })}
          onPress={onPress}
          moreActions={moveActions(page, index, total)}
          style={[styles.sheet, styles.outlined]}
        >
          <PageFace page={page} hasFailed={hasFailed} />
        </GridButton>
        <View style={styles.caption}>
          <Text variant="bodyStrong" style={styles.number}>
            {t('scanner.page', { number })}
          </Text>
          <GridButton
            label={t('scanner.pages.delete', { number })}
            onPress={() => deleteWithUndo(page, index)}
            style={styles.delete}
          >
            <Icon name="delete" color={colors.danger} />
          </GridButton>
        </View>
      </Animated.View>
    </Sortable.Handle>
  );
}
