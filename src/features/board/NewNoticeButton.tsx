import { useTranslation } from 'react-i18next';
import { Gradient } from '../../shared/components/Gradient';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { useToastsAbove } from '../../shared/hooks/ui/useToastsAbove';
import { colors, sizes, spacing } from '../../shared/theme';
import { styles } from './board.styles';

const TALLEST_TAB_BAR = 80;

export function NewNoticeButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  useToastsAbove(TALLEST_TAB_BAR + spacing.page + sizes.fab);

  return (
    <Touchable aria-label={t('compose.heading.new')} onPress={onPress} style={styles.buttonPlace}>
      <Gradient style={styles.button}>
        <Icon name="add" size={28} color={colors.white} />
      </Gradient>
    </Touchable>
  );
}
