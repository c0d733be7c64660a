import type { Member } from '@pinweek/contract';
import { openURL } from 'expo-linking';
import { t } from '../../../shared/i18n';
import type { MenuItem } from '../../../store/menu';
import { showToast } from '../../../store/toast';

function contactItem(way: 'email' | 'call', address: string, url: string): MenuItem {
  return {
    icon: way,
    tone: 'grey',
    label: t(`department.members.${way}`),
    hint: address,
    onPress: () => openURL(url).catch(() => showToast(t('department.members.noApp'))),
  };
}

export function contactItems({ email, phone }: Member): MenuItem[] {
  const byEmail = contactItem('email', email, `mailto:${email}`);
  if (!phone) return [byEmail];

  // In "+44 (0)20…", the bracketed zero is not dialled.
  const dialled = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^+\d]/g, '');
  return [byEmail, contactItem('call', phone, `tel:${dialled}`)];
}
