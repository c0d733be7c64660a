import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Segmented } from '../../../shared/components/Segmented';
import type { Finish, PageEdits } from '../imaging/drawPage';
import { styles } from './adjust.styles';

const FINISHES: Finish[] = ['document', 'greyscale', 'original'];

interface Props {
  edits: PageEdits;
  isSaving: boolean;
  onChange(change: Partial<PageEdits>): void;
  onRetake(): void;
  onKeep(): void;
}

export function AdjustControls({ edits, isSaving, onChange, onRetake, onKeep }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <Segmented
        options={FINISHES}
        value={edits.finish}
        labelOf={(finish) => t(`scanner.adjust.finish.${finish}`)}
        onChange={(finish) => onChange({ finish })}
        onDark
      />
      <View style={styles.buttons}>
        <IconButton
          icon="retake"
          label={t('scanner.adjust.retake')}
          variant="glass"
          disabled={isSaving}
          onPress={onRetake}
          style={styles.tool}
        />
        <IconButton
          icon="rotate"
          label={t('scanner.adjust.rotate')}
          variant="glass"
          disabled={isSaving}
          onPress={() => onChange({ quarterTurns: (edits.quarterTurns + 1) % 4 })}
          style={styles.tool}
        />
        <Button
          label={t('scanner.adjust.keep')}
          busy={isSaving}
          onPress={onKeep}
          style={styles.keep}
        />
      </View>
    </>
  );
}
