import { create } from 'zustand';

export const useVerificationSheetStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openVerificationSheet() {
  useVerificationSheetStore.setState({ isOpen: true });
}

export function closeVerificationSheet() {
  useVerificationSheetStore.setState({ isOpen: false });
}
