import type { ErrorParameters, Language } from '@/api/generated';
import { createUserStore } from '@/stores/user-store';
import type { ApiErrorCode } from '@/utils/api-error';

/** Failures that a later attempt can overcome. */
const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'network_unreachable',
  'internal_error',
  'service_unavailable',
  'unauthenticated',
  'rate_limited',
];

type OutboxFailure = { code: ApiErrorCode; parameters: ErrorParameters };

export type OutboxEntry = {
  id: string;
  threadId: string;
  text: string;
  lang: Language;
  /** The listing that the message shares, in which case `text` is empty. */
  listingId?: string;
  createdAt: string;
  /** Absent while the entry is being sent or waits for its turn. */
  failure?: OutboxFailure;
};

/** Holds unacknowledged messages in the order in which they were written. */
export const useOutboxStore = createUserStore<{ entries: OutboxEntry[] }>('outbox', () => ({
  entries: [],
}));

function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
  useOutboxStore.setState(({ entries }) => ({ entries: update(entries) }));
}

export function isTransientFailure(failure: OutboxFailure | undefined): boolean {
  return failure !== undefined && TRANSIENT_ERROR_CODES.includes(failure.code);
}

export function addOutboxEntry(entry: OutboxEntry): void {
  updateEntries((entries) => [...entries, entry]);
}

export function removeOutboxEntry(id: string): void {
  updateEntries((entries) => entries.filter((entry) => entry.id !== id));
}

/** A transient failure also fails the thread's later entries, so that none overtakes this one. */
export function failOutboxEntry(failedEntry: OutboxEntry, failure: OutboxFailure): void {
  const isAffected = (entry: OutboxEntry) =>
    isTransientFailure(failure)
      ? entry.threadId === failedEntry.threadId && !entry.failure
      : entry.id === failedEntry.id;
  updateEntries((entries) =>
    entries.map((entry) => (isAffected(entry) ? { ...entry, failure } : entry)),
  );
}

/** Queues every entry with a transient failure again, and the entry `id` whatever its failure. */
export function requeueOutboxEntries(id?: string): void {
  updateEntries((entries) =>
    entries.map((entry) =>
      entry.id === id || isTransientFailure(entry.failure)
        ? { ...entry, failure: undefined }
        : entry,
    ),
  );
}
