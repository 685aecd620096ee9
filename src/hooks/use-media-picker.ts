import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useMediaPickerStore } from '@/stores/media-picker-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { useStoreHydration } from '@/stores/user-store';
import type { LocalFile } from '@/types/local-file';
import {
  pickMedia,
  requestLibraryPermission,
  takePendingFiles,
  type MediaKind,
  type PickerSource,
} from '@/utils/pick-media';

type MediaPickerOptions = {
  /** Stays the same across restarts, so that an interrupted pick reaches the same field. */
  id: string;
  kind: MediaKind;
  /** The file picker cannot enforce a limit above 1, so `onPick` checks the count. */
  selectionLimit?: number;
  /** Called with at least one file. */
  onPick: (files: LocalFile[]) => void;
};

export type MediaPicker = ReturnType<typeof useMediaPicker>;

/** Picks from the camera, the photo library or files. Render `MediaPickerSheets` with the result. */
export function useMediaPicker({ id, kind, selectionLimit = 1, onPick }: MediaPickerOptions) {
  const { t } = useTranslation('media');
  const { camera } = useAdapters();
  const sourceSheet = useDisclosure();
  const permissionSheet = useDisclosure();
  const [deniedSource, setDeniedSource] = useState<'camera' | 'library'>('camera');
  const isHydrated = useStoreHydration(useMediaPickerStore);

  async function deliverFiles(readFiles: () => Promise<LocalFile[]>) {
    useMediaPickerStore.setState({ activePickerId: id });
    const files = await readFiles().catch(() => {
      showSnackbar(t('picker.failed'));
      return [];
    });
    useMediaPickerStore.setState({ activePickerId: null });
    if (files.length > 0) onPick(files);
  }

  const deliverPendingFiles = useEffectEvent(() => deliverFiles(takePendingFiles));
  useEffect(() => {
    if (isHydrated && useMediaPickerStore.getState().activePickerId === id)
      void deliverPendingFiles();
  }, [id, isHydrated]);

  async function requestPermission(source: 'camera' | 'library') {
    if (source === 'library') return requestLibraryPermission();
    return (await camera.requestPermission()) === 'granted';
  }

  function pickFrom(source: PickerSource) {
    return deliverFiles(async () => {
      if (source !== 'files' && !(await requestPermission(source))) {
        setDeniedSource(source);
        permissionSheet.open();
        return [];
      }
      return pickMedia(source, kind, selectionLimit);
    });
  }

  return { kind, open: sourceSheet.open, pickFrom, sourceSheet, permissionSheet, deniedSource };
}
