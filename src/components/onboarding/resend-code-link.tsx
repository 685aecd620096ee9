import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { sizes } from '@/constants/theme';
import { useCountdown } from '@/hooks/use-countdown';
import { getErrorMessage } from '@/i18n/error-message';
import { showSnackbar } from '@/stores/snackbar-store';
import { formatClockDuration } from '@/utils/clock-duration';

const RESEND_DELAY_SECONDS = 30;

type ResendCodeLinkProps = { initialDelaySeconds?: number; onResend: () => Promise<unknown> };

export function ResendCodeLink({
  initialDelaySeconds = RESEND_DELAY_SECONDS,
  onResend,
}: ResendCodeLinkProps) {
  const { t } = useTranslation('onboarding');
  const { remainingSeconds, restartCountdown } = useCountdown(initialDelaySeconds);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      restartCountdown(RESEND_DELAY_SECONDS);
      showSnackbar(t('code.resent'));
    },
  });

  return (
    <View style={styles.container}>
      {remainingSeconds > 0 ? (
        <Text color="gray600" align="center" style={styles.countdown}>
          {t('code.resendIn', { time: formatClockDuration(remainingSeconds) })}
        </Text>
      ) : (
        <TextLink
          label={t('code.resend')}
          disabled={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
      {resend.isError && <FieldError message={getErrorMessage(resend.error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  countdown: { fontVariant: ['tabular-nums'] },
});
