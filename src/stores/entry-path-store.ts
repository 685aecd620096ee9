import { create } from 'zustand';

/** The screen to open in place of the home tab when the signed-in screens next become available. */
export const useEntryPathStore = create<{ entryPath: string | null }>(() => ({ entryPath: null }));

export function setEntryPath(entryPath: string | null): void {
  useEntryPathStore.setState({ entryPath });
}
