import { createNativeUploadPart } from '@/adapters/native/upload-part';
import { MULTIPART_OPTIONS } from '@/api/multipart';
import { createLocalFile, createMedia } from '@/test/fixtures/media';

const mockUpload = jest.fn();

jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: jest.fn((uri) => ({
    upload: (url: string, options: object) => mockUpload(uri, url, options),
  })),
}));

// axios reads the global FormData when it loads, so these modules load again with a phone's.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
jest.resetModules();
const { fileUploadTransport } =
  jest.requireActual<typeof import('./file-upload-transport')>('./file-upload-transport');
const { uploadMedia } = jest.requireActual<typeof import('@/api/generated')>('@/api/generated');
const { setSessionToken } =
  jest.requireActual<typeof import('@/stores/session-store')>('@/stores/session-store');

async function uploadVideo() {
  setSessionToken('token');
  const file = await createNativeUploadPart(
    createLocalFile({ uri: 'file:///tour.mp4', type: 'video/mp4' }),
  );
  const request = { query: { id: 'upload-id', purpose: 'listing_video' }, body: { file } } as const;
  return uploadMedia({
    ...MULTIPART_OPTIONS,
    ...request,
    adapter: fileUploadTransport,
    isBackground: true,
  });
}

test('the file is streamed from its URI with the session token', async () => {
  mockUpload.mockResolvedValue({ status: 201, body: JSON.stringify(createMedia()), headers: {} });

  const { data } = await uploadVideo();

  expect(data).toEqual(createMedia());
  expect(mockUpload).toHaveBeenCalledWith(
    'file:///tour.mp4',
    expect.stringMatching(/^http:\/\/[^/]+\/media\?id=upload-id&purpose=listing_video$/),
    expect.objectContaining({ fieldName: 'file', headers: { Authorization: 'Bearer token' } }),
  );
});

test('a problem response keeps its code', async () => {
  mockUpload.mockResolvedValue({
    status: 422,
    body: '{"status":422,"code":"video_too_long"}',
    headers: {},
  });

  await expect(uploadVideo()).rejects.toMatchObject({ code: 'video_too_long' });
});

test('a failed transfer is a network error', async () => {
  mockUpload.mockRejectedValue(new Error('connection lost'));

  await expect(uploadVideo()).rejects.toMatchObject({ code: 'network_unreachable' });
});
