import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BondRule, State } from '@/api/generated';
import { BondNotesFields } from '@/components/bond/bond-notes-fields';
import { bondRuleFormSchema, type BondRuleFormValues } from '@/components/bond/form-schemas';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormChipGroup, FormTextField } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LANGUAGES } from '@/constants/languages';
import { useBondRuleChanges, useUpdateBondRule } from '@/queries/use-bond-rules';
import { showSnackbar } from '@/stores/snackbar-store';
import { formatInstant } from '@/utils/dates';
import { applyFieldErrors } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigate-back';

const LODGE_DAYS_UNITS = ['business', 'calendar'] as const;

function getFormValues(rule: BondRule): BondRuleFormValues {
  return {
    maxWeeks: String(rule.maxWeeks),
    lodgeBody: rule.lodgeBody,
    lodgeDays: String(rule.lodgeDays),
    lodgeDaysUnit: rule.lodgeDaysUnit,
    websiteUrl: rule.websiteUrl,
    notes: Object.fromEntries(LANGUAGES.map((language) => [language, rule.notes[language] ?? ''])),
  };
}

function RuleChanges({ state }: { state: State }) {
  const { t } = useTranslation('bond');
  const { data: changes = [] } = useBondRuleChanges(state);

  if (changes.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading title={t('editor.changes')} />
      {changes.map((change) => (
        <Column key={change.id}>
          <Text weight="bold">{change.moderatorName ?? t('editor.formerModerator')}</Text>
          <Text color="gray600">
            {`${formatInstant(change.createdAt, 'date')} · ${t('rules.weeksOfRent', { count: change.maxWeeks })}`}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

export function BondRuleForm({ rule }: { rule: BondRule }) {
  const { t } = useTranslation('bond');
  const update = useUpdateBondRule(rule.state);
  const form = useForm({
    values: getFormValues(rule),
    // The stored copy of the rules may be replaced by a newer one while the form is open.
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(bondRuleFormSchema),
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (content) => {
    try {
      await update.mutateAsync(content);
      showSnackbar(t('editor.saved', { state: rule.state }));
      navigateBack();
    } catch (error) {
      applyFieldErrors(error, form);
    }
  });

  return (
    <FormScreen title={t('editor.title', { state: rule.state })} hasChanges={isDirty}>
      <FormBody
        isFooterRaised
        footer={
          <>
            <FieldError message={errors.root?.server?.message} />
            <Button
              label={t('editor.save')}
              disabled={!isDirty}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="maxWeeks"
          label={t('editor.maxWeeks')}
          hint={t('editor.maxWeeksHint')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="lodgeDays"
          label={t('editor.lodgeDays')}
          inputMode="numeric"
        />
        <FormChipGroup
          control={control}
          name="lodgeDaysUnit"
          options={LODGE_DAYS_UNITS.map((unit) => ({
            value: unit,
            label: t(`editor.units.${unit}`),
          }))}
          layout="fill"
        />
        <FormTextField control={control} name="lodgeBody" label={t('matches.body_found')} />
        <FormTextField
          control={control}
          name="websiteUrl"
          label={t('editor.website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <BondNotesFields control={control} storedNotes={rule.notes} />
        <RuleChanges state={rule.state} />
      </FormBody>
    </FormScreen>
  );
}
