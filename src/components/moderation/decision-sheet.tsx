import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DecisionOption } from '@/api/generated';
import { zDecisionRequest } from '@/api/generated/zod.gen';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-fields';
import { FormRadioList } from '@/components/ui/form-radio-list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { DecisionMutation } from '@/queries/use-moderation';
import { showSnackbar } from '@/stores/snackbar-store';
import { applyFieldErrors } from '@/utils/form-errors';
import { createUuid } from '@/utils/uuid';

import { getReasonText } from './reason-text';

const PENALTIES = ['warn', 'remove_listing', 'suspend_user'] as const;
const decisionFormSchema = zDecisionRequest.pick({ action: true, reason: true, note: true });

type DecisionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** What confirming does. Penalties describe themselves. */
  consequence?: string;
  isDestructive?: boolean;
  options: DecisionOption[];
  decisionMutation: DecisionMutation;
  onDecided?: () => void;
};

function getOnlyElement<Element>(elements: Element[]): Element | undefined {
  return elements.length === 1 ? elements[0] : undefined;
}

export function DecisionSheet({
  consequence,
  isDestructive = false,
  options,
  decisionMutation,
  onDecided,
  ...sheetProps
}: DecisionSheetProps) {
  const { t } = useTranslation('moderation');
  const [decisionId, setDecisionId] = useState(createUuid);
  const onlyOption = getOnlyElement(options);
  const form = useForm({
    defaultValues: {
      action: onlyOption?.action,
      reason: getOnlyElement(onlyOption?.reasons ?? []),
      note: '',
    },
    resolver: zodResolver(decisionFormSchema, {
      error: (issue) => (issue.code === 'invalid_value' ? t('decision.choiceRequired') : undefined),
    }),
  });
  const { errors } = form.formState;
  const action = useWatch({ control: form.control, name: 'action' });
  const reasons = (options.find((option) => option.action === action) ?? options[0])?.reasons ?? [];
  const penalties = PENALTIES.filter((penalty) =>
    options.some((option) => option.action === penalty),
  );
  const isSevere = isDestructive || action === 'remove_listing' || action === 'suspend_user';

  function handleSuccess() {
    sheetProps.onClose();
    setDecisionId(createUuid());
    showSnackbar(t('decision.saved'));
    onDecided?.();
  }

  const submitDecision = form.handleSubmit((values) =>
    decisionMutation.mutate(
      { id: decisionId, ...values },
      { onSuccess: handleSuccess, onError: (error) => applyFieldErrors(error, form) },
    ),
  );

  return (
    <Sheet
      {...sheetProps}
      isFooterRaised
      footer={
        <>
          <FieldError message={errors.root?.server?.message} />
          <Button
            label={t('decision.confirm')}
            variant={isSevere ? 'danger' : 'primary'}
            isLoading={decisionMutation.isPending}
            onPress={submitDecision}
          />
        </>
      }
    >
      {consequence ? <Text color="gray600">{consequence}</Text> : null}
      {penalties.length > 0 && (
        <FormRadioList
          control={form.control}
          name="action"
          label={t('decision.action')}
          options={penalties.map((penalty) => ({
            value: penalty,
            label: t(`penalties.${penalty}`),
            description: t(`consequences.${penalty}`),
          }))}
        />
      )}
      <FormRadioList
        control={form.control}
        name="reason"
        label={t('decision.reason')}
        options={reasons.map((reason) => ({ value: reason, label: getReasonText(reason) }))}
      />
      <FormTextField control={form.control} name="note" label={t('decision.note')} />
    </Sheet>
  );
}
