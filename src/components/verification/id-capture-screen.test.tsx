import { fireEvent, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/adapters/permission';
import { IdCaptureScreen } from '@/components/verification/id-capture-screen';
import { useIdDraftStore } from '@/stores/id-draft-store';
import { createFakePermission } from '@/test/fake-adapters';
import { flushUpdates, renderScreen } from '@/test/render-screen';

jest.mock('@/utils/compress-photo', () => ({
  compressPhoto: async ({ uri }: { uri: string }) => ({ uri: `${uri}.compressed` }),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ uri: 'file:///files/selfie.heic', name: 'selfie.heic' }],
  }),
}));

async function captureSelfie(permission: PermissionStatus, buttonNames: string[]) {
  renderScreen(<IdCaptureScreen />, {
    url: '/subject?photo=selfie',
    adapters: { camera: createFakePermission(permission) },
  });
  await flushUpdates();
  for (const name of buttonNames) {
    fireEvent.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }
  return useIdDraftStore.getState().selfie;
}

test('an accepted photo enters the draft compressed', async () => {
  const actual = await captureSelfie('granted', ['Take photo', 'Use this photo']);

  expect(actual?.uri).toBe('file:///camera/photo.jpg.compressed');
});

test('a retake discards the photo', async () => {
  const actual = await captureSelfie('granted', ['Take photo', 'Retake']);

  expect(actual).toBeNull();
  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});

test('a file replaces the camera when access is denied', async () => {
  const actual = await captureSelfie('denied', ['Choose a file', 'Use this photo']);

  expect(actual?.uri).toBe('file:///files/selfie.heic.compressed');
});
