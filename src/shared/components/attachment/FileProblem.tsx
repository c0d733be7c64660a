import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { TintedIcon } from '../TintedIcon';
import { previewStyles } from './preview.styles';

interface Props {
  message: string;
  /** All that is missing is a connection. */
  isOffline?: boolean;
  onRetry?(): void;
  onOpenElsewhere?(): void;
}

/** In place of a file that cannot be shown. */
export function FileProblem({ message, isOffline, onRetry, onOpenElsewhere }: Props) {
  const { t } = useTranslation();

  return (
    <View style={previewStyles.panel}>
      <TintedIcon
        icon={isOffline ? 'offline' : 'error'}
        tone={isOffline ? 'amber' : 'red'}
        size={48}
      />
      <Text aria-live="polite" variant="detailStrong" centered>
        {message}
      </Text>
      <View style={styles.buttons}>
        {onRetry && (
          <Button
            compact
            variant="outline"
            icon="retry"
            label={t('common.retry')}
            onPress={onRetry}
            style={styles.button}
          />
        )}
        {onOpenElsewhere && (
          <Button
            compact
            variant="outline"
            label={t('attachment.openElsewhere')}
            onPress={onOpenElsewhere}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.small,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
