import { createUserStore } from '@/stores/user-store';

/** `activePickerId` names the picker that owns a result delivered after a restart. */
export const useMediaPickerStore = createUserStore<{ activePickerId: string | null }>(
  'media-picker',
  () => ({ activePickerId: null }),
);
