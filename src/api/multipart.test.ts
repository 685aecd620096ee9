import { createNativeUploadPart } from '@/adapters/native/upload-part';
import { client } from '@/api/generated/client.gen';
import { MULTIPART_OPTIONS } from '@/api/multipart';
import { apiMock } from '@/test/mock-api';

const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

async function uploadPhoto() {
  apiMock.onPost().reply(201);
  const body = { caption: undefined, file: await createNativeUploadPart(PHOTO) };
  const response = await client.post({
    ...MULTIPART_OPTIONS,
    url: '/media',
    body,
    throwOnError: true,
  });
  return response.config;
}

beforeAll(() => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
});

test('a file reaches React Native’s FormData as a file part', async () => {
  const request = await uploadPhoto();

  expect(request.data.getParts()).toEqual([
    expect.objectContaining({ fieldName: 'file', ...PHOTO }),
  ]);
});

test('the request is labelled as multipart', async () => {
  const request = await uploadPhoto();

  expect(request.headers['Content-Type']).toBe('multipart/form-data');
});
