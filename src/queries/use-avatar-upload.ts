import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteCurrentUserPhoto, setCurrentUserPhoto } from '@/api/generated';
import { getErrorMessage } from '@/i18n/error-message';
import { cacheCurrentUser } from '@/queries/use-current-user';
import { useMediaUpload } from '@/queries/use-media-upload';
import type { LocalFile } from '@/types/local-file';

/** Replaces or removes the signed-in user's photo. A change is saved as soon as it is uploaded. */
export function useAvatarUpload() {
  const queryClient = useQueryClient();
  const setPhoto = useMutation({
    mutationFn: async (key: string | null) =>
      (await (key ? setCurrentUserPhoto({ body: { key } }) : deleteCurrentUserPhoto())).data,
    onSuccess: (user) => cacheCurrentUser(queryClient, user),
  });
  const { uploads, startUploads, cancelUpload } = useMediaUpload({
    purpose: 'avatar',
    onUploaded: (media) => setPhoto.mutate(media.key),
  });
  const [upload] = uploads;

  function resetUpload() {
    if (upload) cancelUpload(upload.id);
    setPhoto.reset();
  }

  function replacePhoto(files: LocalFile[]) {
    resetUpload();
    startUploads(files.slice(0, 1));
  }

  function removePhoto() {
    resetUpload();
    setPhoto.mutate(null);
  }

  return {
    replacePhoto,
    removePhoto,
    cancelUpload: resetUpload,
    /** From 0 to 1 during an upload, and null otherwise. */
    progress: upload?.status === 'uploading' ? upload.progress : null,
    isSaving: setPhoto.isPending,
    errorMessage: setPhoto.error ? getErrorMessage(setPhoto.error) : upload?.errorMessage,
  };
}
