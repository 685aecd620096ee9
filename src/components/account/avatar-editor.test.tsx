import { fireEvent, screen } from '@testing-library/react-native';

import { AvatarEditor } from '@/components/account/avatar-editor';
import { createMedia } from '@/test/fixtures/media';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///face.jpg', name: 'face.jpg' }] }),
}));
jest.mock('@/utils/compress-photo', () => ({ compressPhoto: async (file: unknown) => file }));

const MEDIA = createMedia();

async function pressInOrder(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByText(label));
    await flushUpdates(1000);
  }
}

test('an uploaded photo becomes the user’s photo', async () => {
  mockApi('POST /media', MEDIA);
  const requestSpy = mockApi('PUT /me/photo', createUser({ photoKey: MEDIA.key }));
  renderScreen(<AvatarEditor />);

  await pressInOrder('Add a photo', 'Choose a file');

  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({ body: { key: MEDIA.key } }));
});

test('a refused photo is explained', async () => {
  mockApiProblem('POST /media', 'image_corrupt');
  renderScreen(<AvatarEditor />);

  await pressInOrder('Add a photo', 'Choose a file');

  expect(await screen.findByText(/We can’t read this photo/)).toBeOnTheScreen();
});

test('a confirmed removal deletes the photo', async () => {
  mockApi('DELETE /me/photo', createUser());
  renderScreen(<AvatarEditor />, { user: createUser({ photoKey: MEDIA.key }) });

  await pressInOrder('Change photo', 'Remove photo', 'Remove photo');

  expect(await screen.findByText('Add a photo')).toBeOnTheScreen();
});
