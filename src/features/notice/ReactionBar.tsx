import { EMOJIS, type Emoji, type Notice } from '@pinweek/contract';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useReactions } from '../../shared/hooks/notices/useReactions';
import { colors, radius, sizes, spacing, tones } from '../../shared/theme';

const NARROWEST_BUTTON = 64;

export function ReactionBar({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { mine, counts, react } = useReactions(notice);
  const width = { flexBasis: NARROWEST_BUTTON * fontScale };

  function tap(emoji: Emoji) {
    void selectionAsync();
    react(emoji);
  }

  return (
    <View style={styles.bar}>
      {EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === mine}
          aria-label={t(`notice.reactions.${emoji}`, { count: counts[emoji] })}
          onPress={() => tap(emoji)}
          style={[styles.button, width, emoji === mine && styles.mine]}
        >
          <Text
            variant="bodyStrong"
            color={emoji === mine ? colors.action : colors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {counts[emoji] > 0 ? `${emoji} ${counts[emoji]}` : emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: {
    flexGrow: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  mine: { borderColor: colors.action, backgroundColor: tones.green.tint },
});
