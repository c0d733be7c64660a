import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { closeMenu, useMenuStore, type Menu, type MenuItem } from '../../../store/menu';
import { showErrorToast } from '../../../store/toast';
import { colors, radius, shadows, spacing } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { Scrim } from './Scrim';

async function act(item: MenuItem): Promise<void> {
  // The second tap of a double tap finds the menu closed.
  if (!useMenuStore.getState().menu) return;
  closeMenu();
  await item.onPress();
}

export function ActionMenu({ menu }: { menu: Menu }) {
  const { t } = useTranslation();

  return (
    <Scrim onDismiss={closeMenu} justifyContent="flex-end">
      <View role="menu" style={styles.card}>
        <View style={styles.handle} />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.head}>{menu.head}</View>
          {menu.items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              disabled={item.disabled}
              onPress={() => act(item).catch(showErrorToast)}
            >
              <Row icon={item.icon} tone={item.tone} label={item.label} hint={item.hint} />
            </Touchable>
          ))}
          <Button label={t('common.cancel')} variant="quiet" compact onPress={closeMenu} />
        </ScrollView>
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  content: { paddingHorizontal: 18, paddingBottom: spacing.gap },
  head: {
    gap: 2,
    marginBottom: spacing.small,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});
