import { MAX_LENGTH, textLength } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { Counter } from '../../../shared/components/TextField';
import { colors, sizes, spacing, textStyles } from '../../../shared/theme';
import type { CommentDraft } from './useCommentDraft';

const COUNTER_FROM = 0.8 * MAX_LENGTH.comment;

export function CommentField({ draft }: { draft: CommentDraft }) {
  const { t } = useTranslation();
  const length = textLength(draft.text);

  return (
    <>
      {length >= COUNTER_FROM && <Counter length={length} max={MAX_LENGTH.comment} />}
      <View style={styles.line}>
        <TextInput
          multiline
          aria-label={t('comments.field')}
          placeholder={t('comments.field')}
          placeholderTextColor={colors.muted}
          value={draft.text}
          onChangeText={draft.change}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('comments.send')}
          busy={draft.isSending}
          disabled={!draft.canSend}
          onPress={draft.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 128,
    paddingHorizontal: spacing.page,
    paddingVertical: 10,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    color: colors.text,
  },
});
