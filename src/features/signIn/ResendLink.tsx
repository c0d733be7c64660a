import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../shared/components/Text';
import { TextLink } from '../../shared/components/TextLink';
import { useRequestCode } from '../../shared/hooks/account/useAccount';
import { useNow } from '../../shared/hooks/ui/useNow';
import { colors } from '../../shared/theme';
import { formatDuration } from '../../shared/utils/dates';
import { showErrorToast, showToast } from '../../store/toast';

const WAIT_SECONDS = 30;

export function ResendLink({ email, onResent }: { email: string; onResent(): void }) {
  const { t } = useTranslation();
  const request = useRequestCode();
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft = WAIT_SECONDS - Math.round((now - sentAt) / 1000);

  function startAgain() {
    setSentAt(now);
    showToast(t('signIn.code.resent'));
    onResent();
  }

  if (secondsLeft > 0) {
    return (
      <Text variant="detail" color={colors.muted}>
        {t('signIn.code.resendIn', { wait: formatDuration(secondsLeft) })}
      </Text>
    );
  }
  return (
    <TextLink
      label={t('signIn.code.resend')}
      disabled={request.isPending}
      onPress={() => request.mutate(email, { onSuccess: startAgain, onError: showErrorToast })}
    />
  );
}
