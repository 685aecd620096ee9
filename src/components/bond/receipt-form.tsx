import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReceiptListing } from '@/api/generated';
import { STATE_OPTIONS, useBondParameters } from '@/components/bond/bond-parameters';
import {
  getReceiptFormSchema,
  TYPED_TERMS,
  type ReceiptFormOutput,
  type ReceiptFormValues,
} from '@/components/bond/form-schemas';
import { ReceiptFileField } from '@/components/bond/receipt-file-field';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormChipGroup, FormSelectField, FormTextField } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { IconText } from '@/components/ui/icon-text';
import { useCreateReceiptCheck } from '@/queries/use-receipt-checks';
import { applyFieldErrors } from '@/utils/form-errors';

function useDefaultValues(listings: ReceiptListing[]): ReceiptFormValues {
  const { state, listingId, rentWeekly = '', bondAmount = '' } = useBondParameters();
  // A link that names a listing or typed terms must not fall back to another listing.
  const defaultListing = listings.find((listing) =>
    listingId ? listing.id === listingId : !rentWeekly && (!state || listing.state === state),
  );
  return {
    listingId: defaultListing?.id ?? TYPED_TERMS,
    state: state ?? 'NSW',
    rentWeekly,
    bondAmount,
    fileKey: '',
  };
}

export function ReceiptForm({ listings }: { listings: ReceiptListing[] }) {
  const { t } = useTranslation('bond');
  const creation = useCreateReceiptCheck();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm<ReceiptFormValues, unknown, ReceiptFormOutput>({
    defaultValues: useDefaultValues(listings),
    resolver: (values, ...rest) => zodResolver(getReceiptFormSchema(values))(values, ...rest),
  });
  const { control, formState } = form;
  const listingId = useWatch({ control, name: 'listingId' });
  const listingOptions = listings.map((listing) => ({
    value: listing.id,
    label: listing.title,
    description: t('form.listingTerms', {
      suburb: listing.suburb,
      rent: listing.rentWeekly,
      bond: listing.bondAmount,
    }),
  }));

  const submitForm = form.handleSubmit(async (values) => {
    try {
      // A file has one check, so its key also makes a retry idempotent.
      const { id } = await creation.mutateAsync({ ...values, id: values.fileKey });
      router.replace({ pathname: '/bond/receipts/[id]', params: { id } });
    } catch (error) {
      applyFieldErrors(error, form);
    }
  });

  return (
    <FormScreen title={t('checkReceipt')} hasChanges={formState.isDirty || isUploading}>
      <FormBody
        footer={
          <>
            <FieldError message={formState.errors.root?.server?.message} />
            <Button
              label={t('form.submit')}
              disabled={isUploading}
              isLoading={formState.isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <ReceiptFileField control={control} onUploadingChange={setIsUploading} />
        {listings.length > 0 && (
          <FormSelectField
            control={control}
            name="listingId"
            label={t('form.listing')}
            hint={listingOptions.find((option) => option.value === listingId)?.description}
            options={[
              ...listingOptions,
              {
                value: TYPED_TERMS,
                label: t('form.otherListing'),
                description: t('form.otherListingHint'),
              },
            ]}
          />
        )}
        {listingId === TYPED_TERMS && (
          <>
            <FormChipGroup
              control={control}
              name="state"
              label={t('form.state')}
              options={STATE_OPTIONS}
              layout="fill"
            />
            <FormTextField
              control={control}
              name="rentWeekly"
              label={t('form.rent')}
              prefix="$"
              inputMode="numeric"
            />
            <FormTextField
              control={control}
              name="bondAmount"
              label={t('form.bond')}
              prefix="$"
              inputMode="numeric"
            />
          </>
        )}
        <IconText icon={Lock} variant="caption" color="gray600">
          {t('form.privacy')}
        </IconText>
      </FormBody>
    </FormScreen>
  );
}
