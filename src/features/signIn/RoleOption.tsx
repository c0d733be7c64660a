import type { Role } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon';
import { Row } from '../../shared/components/Row';
import { Touchable } from '../../shared/components/Touchable';
import { colors, radius, spacing } from '../../shared/theme';

interface Props {
  role: Role;
  isChosen: boolean;
  onChoose(role: Role): void;
}

export function RoleOption({ role, isChosen, onChoose }: Props) {
  const { t } = useTranslation();

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(role)}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <Row
        icon={role}
        tone={role === 'staff' ? 'green' : 'blue'}
        label={t(`signIn.welcome.${role}`)}
        hint={t(`signIn.welcome.${role}Hint`)}
      >
        <View style={[styles.mark, isChosen && styles.marked]}>
          {isChosen && <Icon name="check" size={16} color={colors.white} />}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.action },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.fieldLine,
  },
  marked: { borderColor: colors.action, backgroundColor: colors.action },
});
