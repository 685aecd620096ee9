import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResendCodeLink } from '@/components/onboarding/resend-code-link';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TextLink } from '@/components/ui/text-link';
import { fontFamilies, spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-window-size';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { extractDigits } from '@/utils/digits';

const CODE_LENGTH = 6;

type CodeEntryProps = {
  /** The number or address that received the code. */
  destination: string;
  /** The sentence that leads to `destination`. */
  description: string;
  resendAfterSeconds?: number;
  onEdit: () => void;
  /** Called on the last digit and by the button. A rejection appears under the field. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
};

/** The body of a screen that asks for a six-digit code. */
export function CodeEntry({
  destination,
  description,
  resendAfterSeconds,
  onEdit,
  onSubmit,
  onResend,
}: CodeEntryProps) {
  const { t } = useTranslation('onboarding');
  const hasIllustration = !useIsShortWindow();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const submission = useMutation({
    mutationFn: (submittedCode: string) => onSubmit(submittedCode),
  });

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) setIsIncomplete(true);
    else if (!submission.isPending) submission.mutate(submittedCode);
  }

  // The input has no maxLength, which would truncate a code that is pasted as "123 456".
  function changeCode(text: string) {
    const digits = extractDigits(text).slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setIsIncomplete(false);
    if (submission.isError) submission.reset();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  async function resendCode() {
    await onResend();
    changeCode('');
  }

  const submissionError = getMutationErrorMessage(submission);

  return (
    <FormBody
      contentStyle={styles.content}
      footer={
        <Button
          label={t('code.verify')}
          isLoading={submission.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Column align="center" gap="xs">
        {hasIllustration && <Illustration name="sms-code" width={168} />}
        <Text role="heading" variant="title" align="center">
          {t('code.title')}
        </Text>
        <Text variant="bodyLarge" color="gray600" align="center">
          {description}
        </Text>
        <Row gap="sm" justify="center" isWrapping>
          <Text variant="bodyLarge" weight="bold" align="center" style={styles.destination}>
            {destination}
          </Text>
          <TextLink
            label={t('code.edit')}
            variant="bodyLarge"
            isUnderlined
            isInline
            onPress={onEdit}
          />
        </Row>
      </Column>
      <TextField
        aria-label={t('code.label')}
        placeholder={'–'.repeat(CODE_LENGTH)}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        error={isIncomplete ? t('code.incomplete') : submissionError}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        containerStyle={styles.field}
        style={styles.input}
      />
      <ResendCodeLink initialDelaySeconds={resendAfterSeconds} onResend={resendCode} />
    </FormBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: 0 },
  destination: { flexShrink: 1 },
  field: { marginTop: spacing.lg },
  input: {
    minHeight: 52,
    fontFamily: fontFamilies.medium,
    fontSize: 24,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
