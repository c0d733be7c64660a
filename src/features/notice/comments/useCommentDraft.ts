import { commentTextSchema, textLength, type NewComment } from '@pinweek/contract';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useSendComment } from '../../../shared/hooks/comments/useComments';
import { useConfirmLeaving } from '../../../shared/hooks/ui/useConfirmLeaving';
import { t } from '../../../shared/i18n';
import { messageOf } from '../../../shared/utils/errors';
import { useConnectionStore } from '../../../store/connection';
import { showToast } from '../../../store/toast';

export type CommentDraft = ReturnType<typeof useCommentDraft>;

/** What was typed while a comment was on its way starts the next one. */
function leftAfter(sent: string, typed: string): string {
  return typed.startsWith(sent) ? typed.slice(sent.length).trimStart() : typed;
}

/** The text stays until the server has it. */
export function useCommentDraft(noticeId: string, onSent: () => void) {
  const [text, setText] = useState('');
  const unanswered = useRef<NewComment>(null);
  const sending = useSendComment(noticeId);

  const checked = commentTextSchema.safeParse(text);
  const isBlank = textLength(text) === 0;
  const refusal = isBlank ? undefined : checked.error?.issues[0]?.message;
  useConfirmLeaving(!isBlank);

  function change(typed: string) {
    setText(typed);
    if (sending.isError) sending.reset();
  }

  function onSuccess() {
    unanswered.current = null;
    setText((typed) => leftAfter(text, typed));
    onSent();
  }

  function send() {
    if (!checked.success) return;
    // A server that was silent a moment ago is worth another try.
    if (!useConnectionStore.getState().hasNetwork) return showToast(t('common.offline'));

    // The same text goes again under the same id, which the server posts only once.
    if (unanswered.current?.text !== checked.data) {
      unanswered.current = { id: randomUUID(), text: checked.data };
    }
    sending.mutate(unanswered.current, { onSuccess });
  }

  return {
    text,
    isBlank,
    canSend: checked.success,
    isSending: sending.isPending,
    problem: sending.error ? messageOf(sending.error) : refusal,
    change,
    send,
  };
}
