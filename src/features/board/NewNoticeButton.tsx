import { useTranslation } from 'react-i18next';
import { Gradient } from '../../shared/components/Gradient';
import { Icon } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { colors } from '../../shared/theme';
import { styles } from './board.styles';

export function NewNoticeButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={t('board.newNotice')} onPress={onPress} style={styles.buttonPlace}>
      <Gradient style={styles.button}>
        <Icon name="add" size={28} color={colors.white} />
      </Gradient>
    </Touchable>
  );
}
