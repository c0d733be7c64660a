import { create } from 'zustand';
import type { ButtonVariant } from '../shared/components/Button';
import { t } from '../shared/i18n';
import type { IconName, Tone } from '../shared/theme';

interface DialogContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

interface Choice<Answer> {
  answer: Answer;
  label: string;
  variant: ButtonVariant;
}

export interface Dialog extends DialogContent {
  buttons: { label: string; variant: ButtonVariant; onPress(): void }[];
  dismiss(): void;
}

/** The first is on screen, and the rest wait their turn. */
export const useDialogStore = create<{ dialogs: Dialog[] }>(() => ({ dialogs: [] }));

/** Resolves to the chosen answer, or to null when the dialog is dismissed. */
export function choose<const Answer>(
  content: DialogContent,
  choices: Choice<Answer>[],
): Promise<Answer | null> {
  return new Promise((resolve) => {
    function close(answer: Answer | null) {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((open) => open !== dialog),
      }));
      resolve(answer);
    }

    const dialog: Dialog = {
      ...content,
      buttons: choices.map(({ answer, label, variant }) => ({
        label,
        variant,
        onPress: () => close(answer),
      })),
      dismiss: () => close(null),
    };

    // A double tap asks once.
    const { dialogs } = useDialogStore.getState();
    if (dialogs.some((open) => open.title === content.title && open.message === content.message))
      resolve(null);
    else useDialogStore.setState({ dialogs: [...dialogs, dialog] });
  });
}

/** Asks before an action. A red dialog gets a red button. */
export async function confirm({
  action,
  ...content
}: DialogContent & { action: string }): Promise<boolean> {
  const answer = await choose(content, [
    { answer: true, label: action, variant: content.tone === 'red' ? 'danger' : 'primary' },
    { answer: false, label: t('common.cancel'), variant: 'quiet' },
  ]);
  return answer === true;
}

export async function inform(content: DialogContent): Promise<void> {
  await choose(content, [{ answer: true, label: t('common.ok'), variant: 'primary' }]);
}

export function dismissDialogs(): void {
  useDialogStore.getState().dialogs.forEach((dialog) => dialog.dismiss());
}
