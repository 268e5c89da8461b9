import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { showErrorToast } from '@/lib/api/showErrorToast';
import { useRequestCode } from '@/lib/auth/accountHooks';
import { useCountdown } from '@/lib/auth/useCountdown';
import { showToast } from '@/lib/toast/showToast';

const RESEND_DELAY_SECONDS = 30;

type ResendCodeButtonProps = { email: string };

export function ResendCodeButton({ email }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { mutate: requestCode, isPending } = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function resendCode(): void {
    requestCode(email, {
      onSuccess: () => {
        restartCountdown();
        showToast(t('code.resent'));
      },
      onError: showErrorToast,
    });
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="textMuted" className="px-3.5">
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }

  return <Button variant="text" size="small" label={t('code.resend')} isLoading={isPending} onPress={resendCode} />;
}
