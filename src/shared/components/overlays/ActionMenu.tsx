import { useTranslation } from 'react-i18next';
import { closeMenu, useMenuStore, type Menu, type MenuItem } from '../../../store/menu';
import { showErrorToast } from '../../../store/toast';
import { Button } from '../Button';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

async function act(item: MenuItem): Promise<void> {
  // The second tap of a double tap finds the menu closed.
  if (!useMenuStore.getState().menu) return;
  closeMenu();
  await item.onPress();
}

export function ActionMenu({ menu }: { menu: Menu }) {
  const { t } = useTranslation();

  return (
    <Sheet head={menu.head} onClose={closeMenu}>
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
    </Sheet>
  );
}
