import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../../../store/dialog';
import { t } from '../../i18n';

/** Asks before the screen is left, by its button, a swipe or Android's Back, with work unsaved. */
export function useConfirmLeaving(
  hasUnsavedWork: boolean,
  words?: { title: string; message: string },
): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const isSure = await confirm({
      icon: 'edit',
      tone: 'red',
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      action: t('common.discard'),
      ...words,
    });
    if (isSure) navigation.dispatch(data.action);
  });
}
