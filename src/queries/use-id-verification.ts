import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import {
  getIdVerification,
  submitId,
  type IdDocumentType,
  type IdVerification,
  type User,
} from '@/api/generated';
import { MULTIPART_OPTIONS } from '@/api/multipart';
import { meKeys } from '@/queries/keys/me';
import { verificationKeys } from '@/queries/keys/verification';
import type { LocalFile } from '@/types/local-file';
import { hasErrorCode } from '@/utils/api-error';
import { runWithStallTimeout } from '@/utils/stall-timeout';

type IdSubmissionValues = {
  id: string;
  documentType: IdDocumentType;
  displayName: string;
  document: LocalFile;
  selfie: LocalFile;
};

export function useIdVerification() {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: verificationKeys.id,
    async queryFn({ signal }) {
      const { data } = await getIdVerification({ signal });
      // The other screens read the status from the current user.
      if (queryClient.getQueryData<User>(meKeys.current)?.idStatus !== data.idStatus) {
        void queryClient.invalidateQueries({ queryKey: meKeys.current });
      }
      return data;
    },
    refetchOnMount: 'always',
  });
}

/** Uploads both ID photos in one request. Unmounting cancels it. */
export function useSubmitId() {
  const queryClient = useQueryClient();
  const { createUploadPart } = useAdapters();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn({ document, selfie, ...fields }: IdSubmissionValues) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      const body = {
        ...fields,
        document: await createUploadPart(document),
        selfie: await createUploadPart(selfie),
      };
      const response = await runWithStallTimeout(
        (requestOptions) => submitId({ ...MULTIPART_OPTIONS, ...requestOptions, body }),
        { signal: controller.signal, onProgress: setProgress },
      );
      return response.data;
    },
    onSuccess(latestSubmission) {
      queryClient.setQueryData<IdVerification>(verificationKeys.id, (current) => ({
        idStatus: current?.idStatus === 'verified' ? 'verified' : latestSubmission.status,
        latestSubmission,
      }));
      void queryClient.invalidateQueries({ queryKey: meKeys.all });
    },
    onError(error) {
      if (hasErrorCode(error, 'id_submission_pending'))
        void queryClient.invalidateQueries({ queryKey: meKeys.all });
    },
  });

  function cancelSubmission() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { mutation, progress, cancelSubmission };
}
