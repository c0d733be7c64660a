import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../shared/components/Gradient';
import { Text } from '../../shared/components/Text';
import { colors, spacing } from '../../shared/theme';
import { styles } from './signIn.styles';

/** Keeps the button under the focused field above the keyboard too. */
const ROOM_FOR_BUTTON = 130;

interface Props {
  title: string;
  intro: string;
  children: ReactNode;
}

/** The logo over a card, on the gradient. */
export function BrandPage({ title, intro, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const safeArea = { paddingTop: top + spacing.wide, paddingBottom: bottom + spacing.wide };

  return (
    <Gradient style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_FOR_BUTTON}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, safeArea]}
      >
        <View style={styles.brand}>
          <View aria-hidden style={styles.logoTile}>
            <Image source={require('../../../assets/logo.png')} style={styles.logo} />
          </View>
          <Text variant="display" color={colors.white}>
            {t('common.appName')}
          </Text>
          <Text color={colors.white} centered>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color={colors.muted}>{intro}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Gradient>
  );
}
