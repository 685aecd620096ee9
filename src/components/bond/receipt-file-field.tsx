import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReceiptFormOutput, ReceiptFormValues } from '@/components/bond/form-schemas';
import { MediaPickerSheets } from '@/components/media/media-picker-sheets';
import { UploadCard } from '@/components/media/upload-card';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { IconDisc } from '@/components/ui/icon-disc';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { useMediaUpload } from '@/queries/use-media-upload';
import type { LocalFile } from '@/types/local-file';

const PREVIEW_SIZE = 56;
const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'files', icon: FileText },
] as const;

type ReceiptFileFieldProps = {
  control: Control<ReceiptFormValues, unknown, ReceiptFormOutput>;
  onUploadingChange: (isUploading: boolean) => void;
};

function UploadedFileCard({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  const { t } = useTranslation('bond');

  return (
    <Card style={styles.fileCard}>
      {file.type.startsWith('image/') ? (
        <Image source={{ uri: file.uri }} cachePolicy="none" style={styles.preview} />
      ) : (
        <IconDisc icon={FileText} size={PREVIEW_SIZE} color="lime800" background="lime100" />
      )}
      <Column isFlexible>
        <Text weight="bold" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text color="lime700" aria-live="polite">
          {t('form.fileReady')}
        </Text>
      </Column>
      <IconButton icon={X} label={t('form.removeFile')} variant="plain" onPress={onRemove} />
    </Card>
  );
}

export function ReceiptFileField({ control, onUploadingChange }: ReceiptFileFieldProps) {
  const { t } = useTranslation('bond');
  const { field, fieldState } = useController({ control, name: 'fileKey' });
  const [uploadedFile, setUploadedFile] = useState<LocalFile>();
  const { uploads, startUploads, cancelUpload, retryUpload } = useMediaUpload({
    purpose: 'receipt',
    onUploaded: (media, file) => {
      setUploadedFile(file);
      field.onChange(media.key);
    },
  });
  const picker = useMediaPicker({ id: 'receipt', kind: 'photoOrPdf', onPick: startUploads });
  const [upload] = uploads;
  const isUploading = upload?.status === 'uploading';

  useEffect(() => onUploadingChange(isUploading), [isUploading, onUploadingChange]);

  function renderContent() {
    if (field.value && uploadedFile)
      return <UploadedFileCard file={uploadedFile} onRemove={() => field.onChange('')} />;
    if (upload) return <UploadCard upload={upload} onCancel={cancelUpload} onRetry={retryUpload} />;
    return (
      <Row gap="sm" align="stretch">
        {SOURCES.map(({ source, icon }) => (
          <Touchable key={source} onPress={() => picker.pickFrom(source)} style={styles.sourceTile}>
            <IconDisc icon={icon} color="gray800" background="lime300" />
            <Text weight="bold" align="center">
              {t(`form.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <>
      <Field label={t('form.file')} hint={t('form.fileHint')} error={fieldState.error?.message}>
        {renderContent()}
      </Field>
      <MediaPickerSheets picker={picker} title={t('form.file')} />
    </>
  );
}

const styles = StyleSheet.create({
  sourceTile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.gray500,
    borderRadius: radii.field,
    backgroundColor: colors.gray50,
  },
  fileCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.small },
});
