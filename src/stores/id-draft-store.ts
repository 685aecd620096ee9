import type { IdDocumentType } from '@/api/generated';
import { createUserStore } from '@/stores/user-store';
import type { LocalFile } from '@/types/local-file';
import { createUuid } from '@/utils/uuid';

export type IdPhotoName = 'document' | 'selfie';

type IdDraft = {
  /** Changes with every edit, so that only a retry of identical input repeats a submission ID. */
  submissionId: string;
  documentType: IdDocumentType;
  /** Null until edited; the account's name applies until then. */
  displayName: string | null;
  document: LocalFile | null;
  selfie: LocalFile | null;
};

const EMPTY_DRAFT: IdDraft = {
  submissionId: '',
  documentType: 'passport',
  displayName: null,
  document: null,
  selfie: null,
};

/** Persisted, because the system can end the app while the camera or a picker is open. */
export const useIdDraftStore = createUserStore<IdDraft>('id-draft', () => EMPTY_DRAFT);

export function updateIdDraft(changes: Partial<IdDraft>) {
  useIdDraftStore.setState({ ...changes, submissionId: createUuid() });
}

export function clearIdDraft() {
  useIdDraftStore.setState(EMPTY_DRAFT);
}
