import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { MAX_VIDEO_DURATION_SECONDS } from '@/constants/media';
import type { LocalFile } from '@/types/local-file';

export type MediaKind = 'photo' | 'video' | 'photoOrPdf';
export type PickerSource = 'camera' | 'library' | 'files';

const UNKNOWN_TYPE = 'application/octet-stream';
// A 3-minute recording at an iPhone's default quality can exceed the upload limit.
const VIDEO_EXPORT_PRESET = ImagePicker.VideoExportPreset.H264_1280x720;

const DOCUMENT_TYPES: Record<MediaKind, string[]> = {
  photo: ['image/*'],
  video: ['video/mp4', 'video/quicktime'],
  photoOrPdf: ['image/*', 'application/pdf'],
};

function toLocalFiles(result: ImagePicker.ImagePickerResult): LocalFile[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? 'file',
    type: asset.mimeType ?? UNKNOWN_TYPE,
    byteCount: asset.fileSize,
    durationMs: asset.duration ?? undefined,
  }));
}

async function pickDocuments(kind: MediaKind, selectionLimit: number): Promise<LocalFile[]> {
  const result = await getDocumentAsync({
    type: DOCUMENT_TYPES[kind],
    multiple: selectionLimit > 1,
  });
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name,
    type: asset.mimeType ?? UNKNOWN_TYPE,
    byteCount: asset.size,
  }));
}

/** Returns no files if the user cancels. The file picker can return more than `selectionLimit`. */
export async function pickMedia(
  source: PickerSource,
  kind: MediaKind,
  selectionLimit: number,
): Promise<LocalFile[]> {
  if (source === 'files') return pickDocuments(kind, selectionLimit);

  const mediaTypes = kind === 'video' ? 'videos' : 'images';
  if (source === 'camera') {
    return toLocalFiles(
      await ImagePicker.launchCameraAsync({
        mediaTypes,
        videoMaxDuration: MAX_VIDEO_DURATION_SECONDS,
        videoExportPreset: VIDEO_EXPORT_PRESET,
      }),
    );
  }
  return toLocalFiles(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes,
      selectionLimit,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      videoExportPreset: VIDEO_EXPORT_PRESET,
    }),
  );
}

export async function requestLibraryPermission(): Promise<boolean> {
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

/** Returns, once, what the user picked before Android ended the app in the background. */
export async function takePendingFiles(): Promise<LocalFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? toLocalFiles(result) : [];
}
