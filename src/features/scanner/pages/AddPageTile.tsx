import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Text } from '../../../shared/components/Text';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { colors } from '../../../shared/theme';
import { GridButton } from './GridButton';
import { styles } from './pages.styles';

export function AddPageTile({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const label = t('scanner.pages.add');

  return (
    <Sortable.Handle mode="fixed-order">
      <GridButton label={label} onPress={onPress} style={[styles.tile, styles.addTile]}>
        {/* An empty sheet and caption make it as tall as a page's card. */}
        <View style={styles.sheet} />
        <View style={styles.caption} />
        <View style={[StyleSheet.absoluteFill, styles.blankFace]}>
          <TintedIcon icon="camera" tone="green" size={52} />
          <Text variant="bodyStrong" color={colors.action} centered>
            {label}
          </Text>
        </View>
      </GridButton>
    </Sortable.Handle>
  );
}
