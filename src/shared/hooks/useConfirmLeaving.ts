import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../../store/dialog';
import { t } from '../i18n';

/** Asks before the screen is left, by its button, a swipe or Android's Back, with typing unsaved. */
export function useConfirmLeaving(hasUnsavedText: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isSure = await confirm({
      icon: 'edit',
      tone: 'red',
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      action: t('common.discard'),
    });
    if (isSure) navigation.dispatch(data.action);
  });
}
