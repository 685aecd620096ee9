import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReportRequest } from '@/api/generated';
import { zReportReason, zReportRequest } from '@/api/generated/zod.gen';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-fields';
import { FormRadioList } from '@/components/ui/form-radio-list';
import { IconText } from '@/components/ui/icon-text';
import { Sheet } from '@/components/ui/sheet';
import { useCreateReport } from '@/queries/use-create-report';
import { showSnackbar } from '@/stores/snackbar-store';
import { applyFieldErrors } from '@/utils/form-errors';
import { createUuid } from '@/utils/uuid';

const reportFormSchema = zReportRequest.pick({ reason: true, note: true });

type ReportSheetProps = Pick<ReportRequest, 'targetType' | 'targetId'> & {
  isOpen: boolean;
  onClose: () => void;
};

function ReportForm({ isOpen, onClose, targetType, targetId }: ReportSheetProps) {
  const { t } = useTranslation('report');
  const [reportId, setReportId] = useState(createUuid);
  const createReport = useCreateReport();
  const form = useForm({
    defaultValues: { note: '' },
    resolver: zodResolver(reportFormSchema, {
      error: (issue) => (issue.code === 'invalid_value' ? t('reasonRequired') : undefined),
    }),
  });
  const { errors } = form.formState;

  function handleSuccess() {
    onClose();
    form.reset();
    setReportId(createUuid());
    showSnackbar(t('sent'));
  }

  const submitReport = form.handleSubmit((values) =>
    createReport.mutate(
      { id: reportId, targetType, targetId, ...values },
      { onSuccess: handleSuccess, onError: (error) => applyFieldErrors(error, form) },
    ),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`title.${targetType}`)}
      footer={
        <>
          <FieldError message={errors.root?.server?.message} />
          <Button label={t('send')} isLoading={createReport.isPending} onPress={submitReport} />
        </>
      }
    >
      <FormRadioList
        control={form.control}
        name="reason"
        label={t('reasonLabel')}
        options={zReportReason.options.map((reason) => ({
          value: reason,
          label: t(`reasons.${reason}`),
          description: t(`reasonDescriptions.${reason}`),
        }))}
      />
      <FormTextField control={form.control} name="note" label={t('noteLabel')} multiline />
      <IconText icon={Lock} variant="caption" color="gray600">
        {t('privacy')}
      </IconText>
    </Sheet>
  );
}

/** Keeps an unsent report after closing, until `targetId` changes. */
export function ReportSheet(props: ReportSheetProps) {
  return <ReportForm key={props.targetId} {...props} />;
}
