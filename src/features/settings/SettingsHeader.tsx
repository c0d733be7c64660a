import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { HeaderBand, TitleBar } from '../../shared/components/Header';
import { OVERLAP, styles } from './settings.styles';

interface Props {
  exit?: 'back';
  scrolled: SharedValue<number>;
}

/** Reaches down behind the profile card, and draws back with it as the page scrolls. */
export function SettingsHeader({ exit, scrolled }: Props) {
  const { t } = useTranslation();
  const rise = useDerivedValue(() => clamp(scrolled.get(), 0, OVERLAP));
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: -rise.get() }] }));
  const staying = useAnimatedStyle(() => ({ transform: [{ translateY: rise.get() }] }));

  return (
    <Animated.View style={rising}>
      <HeaderBand>
        <Animated.View style={staying}>
          <TitleBar title={t('common.tabs.Settings')} exit={exit} />
        </Animated.View>
        <View style={styles.behindCard} />
      </HeaderBand>
    </Animated.View>
  );
}
