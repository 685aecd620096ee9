import { ImageManipulator } from 'expo-image-manipulator';

import { createLocalFile } from '@/test/fixtures/media';
import { compressPhoto } from '@/utils/compress-photo';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockDecodedImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/output' }));
  const resize = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    renderAsync,
    release: jest.fn(),
  });
  return { resize, saveAsync };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a %i×%i photo is resized by its longer side', async (width, height, expected) => {
  const { resize } = mockDecodedImage(width, height);

  await compressPhoto(createLocalFile(), 1600);

  expect(resize).toHaveBeenCalledWith(expected);
});

test('a small photo is not enlarged', async () => {
  const { resize } = mockDecodedImage(800, 600);

  await compressPhoto(createLocalFile(), 1600);

  expect(resize).not.toHaveBeenCalled();
});

test.each(['image/heic', 'image/jpeg'])(
  'passport.jpg declared as %s is re-encoded as JPEG',
  async (type) => {
    const { saveAsync } = mockDecodedImage(800, 600);

    const actual = await compressPhoto(createLocalFile({ name: 'passport.jpg', type }), 1600);

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(actual).toMatchObject({ uri: 'file:///cache/output', type: 'image/jpeg' });
  },
);

test('a PNG keeps its transparency for the server to flatten', async () => {
  const { saveAsync } = mockDecodedImage(800, 600);

  await compressPhoto(createLocalFile({ type: 'image/png' }), 1600);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});
