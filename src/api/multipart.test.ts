import { createNativeUploadPart } from '@/adapters/native/upload-part';
import type * as ClientModule from '@/api/generated/client.gen';
import { MULTIPART_OPTIONS } from '@/api/multipart';

const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

/** axios reads the global FormData when it loads, so the client is loaded after the replacement. */
function loadClientWithNativeFormData() {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  jest.resetModules();
  return jest.requireActual<typeof ClientModule>('@/api/generated/client.gen').client;
}

async function uploadPhoto() {
  const response = await loadClientWithNativeFormData().post({
    ...MULTIPART_OPTIONS,
    url: '/media',
    body: { caption: undefined, file: await createNativeUploadPart(PHOTO) },
    adapter: async (config) => ({ config, status: 201, statusText: '', headers: {}, data: {} }),
    throwOnError: true,
  });
  return response.config;
}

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
