import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { HostListing } from '@/api/generated';
import { ListingEditorScreen } from '@/components/editor/listing-editor-screen';
import { useListingDraftStore } from '@/stores/listing-draft-store';
import { useMediaPickerStore } from '@/stores/media-picker-store';
import { createBondRules } from '@/test/fixtures/bond';
import { createHostListing, HOST_LISTING_ID } from '@/test/fixtures/host-listing';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

export const AUTOSAVE_DELAY_MS = 1000;

/** Returns the spy for saves. */
export function mockHostListing(overrides?: Partial<HostListing>) {
  const listing = createHostListing(overrides);
  mockApi('GET /bond/rules', createPage(createBondRules()));
  mockApi('GET /host/listings/{id}', listing);
  return mockApi('PUT /host/listings/{id}', listing);
}

export async function renderEditor(user = createUser({ role: 'host' })) {
  const result = renderScreen(<ListingEditorScreen />, {
    user,
    route: 'listings/[id]/edit',
    url: `/listings/${HOST_LISTING_ID}/edit`,
  });
  await flushUpdates(1);
  await flushUpdates(1);
  return result;
}

/** Discards everything in memory and opens the editor from what the device stored. */
export async function restartEditor({ unmount }: { unmount: () => void }) {
  await flushUpdates();
  unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useListingDraftStore.setState({ draftsById: {} });
  useMediaPickerStore.setState({ activePickerId: null });
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
  await useListingDraftStore.persist.rehydrate();
  await useMediaPickerStore.persist.rehydrate();
  return renderEditor();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates(1);
}

export async function openStep(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates(1);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates(1);
}
