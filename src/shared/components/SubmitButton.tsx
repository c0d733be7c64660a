import { useTranslation } from 'react-i18next';
import { isRefusal, isTemporary } from '../api/errors';
import { messageOf } from '../utils/errors';
import { Button, type ButtonVariant } from './Button';
import { ErrorText } from './ErrorText';

interface Props {
  label: string;
  mutation: { isPending: boolean; error: Error | null };
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

/** A form's button, under the reason why its last try failed. It reads Retry when that could help. */
export function SubmitButton({ label, mutation: { isPending, error }, ...button }: Props) {
  const { t } = useTranslation();
  const canRetry = isTemporary(error) && !isRefusal(error, 'too_many_requests');

  return (
    <>
      <ErrorText>{error && messageOf(error)}</ErrorText>
      <Button label={canRetry ? t('common.retry') : label} busy={isPending} {...button} />
    </>
  );
}
