import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../shared/components/Button';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { confirmDiscard, retryAction, type PendingAction } from '../../shared/offline/queue';
import { colors } from '../../shared/theme';
import { showErrorToast } from '../../store/toast';
import { styles } from './pendingSync.styles';

interface Props {
  action: PendingAction;
  /** Tells a screen reader which action a button is for. */
  title: string;
}

/** For an action that needs a decision. */
export function DiscardOrRetry({ action, title }: Props) {
  const { t } = useTranslation();
  const button = (label: string) => ({
    label,
    'aria-label': t('pendingSync.buttonFor', { button: label, action: title }),
    compact: true,
    style: styles.button,
  });

  return (
    <View style={styles.buttons}>
      <Button
        {...button(t('common.discard'))}
        variant="outline"
        onPress={() => confirmDiscard(action)}
      />
      <Button
        {...button(t('common.retry'))}
        onPress={() => retryAction(action.id).catch(showErrorToast)}
      />
    </View>
  );
}

/** For an action that will go by itself. */
export function QuietDiscard({ action, title }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('pendingSync.buttonFor', { button: t('common.discard'), action: title })}
      onPress={() => confirmDiscard(action)}
      style={styles.quietButton}
    >
      <Text variant="detailStrong" color={colors.link}>
        {t('common.discard')}
      </Text>
    </Touchable>
  );
}
