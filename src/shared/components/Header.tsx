import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTextLarge } from '../hooks/ui/useIsTextLarge';
import { colors, radius, sizes, spacing } from '../theme';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  /** The button that leaves the screen. A tab has none. */
  exit?: 'back' | 'close';
  /** Replaces going back. */
  onExit?(): void;
  /** A glass `IconButton`. */
  action?: ReactNode;
}

/** The title pill between two round buttons. */
export function TitleBar({ title, exit, onExit, action }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {exit && (
          <IconButton
            icon={exit}
            label={t(`common.${exit}`)}
            variant="glass"
            onPress={onExit ?? navigation.goBack}
          />
        )}
      </View>
      <View style={[styles.title, !isTextLarge && styles.pill]}>
        <Text
          role="heading"
          variant="bodyStrong"
          color={colors.white}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

/** The gradient at the top of a screen, clear of the status bar. */
export function HeaderBand({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return <Gradient style={[styles.band, { paddingTop: top + spacing.small }]}>{children}</Gradient>;
}

export function Header({ children, ...titleBar }: TitleBarProps & { children?: ReactNode }) {
  return (
    <HeaderBand>
      <TitleBar {...titleBar} />
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.gap,
    padding: spacing.page,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  side: { minWidth: sizes.touch, minHeight: sizes.touch },
  title: { flexShrink: 1 },
  pill: {
    paddingHorizontal: spacing.page,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.glassLine,
  },
});
