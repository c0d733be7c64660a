import { SPACES, type Space } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../../shared/components/ErrorText';
import { Icon } from '../../shared/components/Icon';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { colors } from '../../shared/theme';
import { styles } from './compose.styles';

interface Props {
  chosen: Space[];
  onChange(chosen: Space[]): void;
  error?: string;
  disabled: boolean;
}

export function SpacePicker({ chosen, onChange, error, disabled }: Props) {
  const { t } = useTranslation();
  const isChosen = (space: Space) => chosen.includes(space);

  function toggle(tapped: Space) {
    onChange(SPACES.filter((space) => (space === tapped ? !isChosen(space) : isChosen(space))));
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t('compose.postTo')}</SectionLabel>
      <View style={styles.choices}>
        {SPACES.map((space) => (
          <Touchable
            key={space}
            role="checkbox"
            aria-checked={isChosen(space)}
            disabled={disabled}
            onPress={() => toggle(space)}
            style={[styles.space, isChosen(space) && styles.chosenSpace]}
          >
            {isChosen(space) && <Icon name="check" size={16} color={colors.action} />}
            <Text
              variant="bodyStrong"
              color={isChosen(space) ? colors.action : colors.text}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
              style={styles.shrinks}
            >
              {t(`common.space.${space}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}
