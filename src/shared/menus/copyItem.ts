import { setStringAsync } from 'expo-clipboard';
import type { MenuItem } from '../../store/menu';
import { showToast } from '../../store/toast';
import { t } from '../i18n';

export function copyItem(text: string): MenuItem {
  async function copy() {
    await setStringAsync(text);
    showToast(t('menu.copied'));
  }

  return { icon: 'copy', tone: 'grey', label: t('menu.copy'), onPress: copy };
}
