import { screen } from '@testing-library/react-native';

import { createPhotoKeys } from '@/test/fixtures/host-listing';
import { createLocalFile, createMedia } from '@/test/fixtures/media';
import { mockApi, mockApiPending } from '@/test/mock-api';
import {
  AUTOSAVE_DELAY_MS,
  enterText,
  mockHostListing,
  openStep,
  pressButton,
  renderEditor,
  restartEditor,
} from '@/test/render-editor';
import { flushUpdates } from '@/test/render-screen';
import type { LocalFile } from '@/types/local-file';
import { pickMedia, takePendingFiles } from '@/utils/pick-media';

jest.mock('@/utils/pick-media');
jest.mock('@/utils/compress-photo', () => ({
  async compressPhoto(file: LocalFile) {
    if (file.name === 'corrupt.jpg') throw new Error('decode failed');
    return file;
  },
}));

const media = createMedia();

async function renderPhotoStep(photoCount = 1) {
  const saveSpy = mockHostListing({ content: { photos: createPhotoKeys(photoCount) } });
  const uploadSpy = mockApi('POST /media', media);
  await renderEditor();
  await openStep('Photos');
  return { saveSpy, uploadSpy };
}

async function chooseFiles(buttonName: RegExp, files: LocalFile[]) {
  jest.mocked(pickMedia).mockResolvedValue(files);
  await pressButton(buttonName);
  await pressButton('Choose a file');
}

test('an uploaded photo is attached to the server’s draft at once', async () => {
  const { saveSpy } = await renderPhotoStep();

  await chooseFiles(/Add photos/, [createLocalFile()]);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({
    photos: [...createPhotoKeys(1), media.key],
  });
});

test('a 13th photo is refused and the 12th is kept', async () => {
  const { uploadSpy } = await renderPhotoStep(11);

  await chooseFiles(/Add photos/, [createLocalFile(), createLocalFile()]);

  expect(screen.getByText(/can have up to 12 photos/)).toBeOnTheScreen();
  expect(uploadSpy).toHaveBeenCalledTimes(1);
});

test.each([
  [/Add photos/, { name: 'corrupt.jpg' }, /can’t read this photo/],
  [/Add a video/, { type: 'video/mp4', durationMs: 181_000 }, /longer than 3 minutes/],
  [/Add a video/, { type: 'video/mp4', byteCount: 201 * 1024 * 1024 }, /over 200 MB/],
])('%s with %o shows its error and keeps the draft', async (button, file, expectedMessage) => {
  const { saveSpy } = await renderPhotoStep(2);

  await chooseFiles(button, [createLocalFile(file)]);
  await flushUpdates(AUTOSAVE_DELAY_MS);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  expect(saveSpy).not.toHaveBeenCalled();
});

test.each([
  ['Photo 3', 'Make cover photo', [2, 0, 1]],
  ['Photo 3', 'Move earlier', [0, 2, 1]],
  ['Photo 1', 'Move later', [1, 0, 2]],
])('%s with "%s" gives the order %j', async (photoName, actionName, expectedIndexes) => {
  const { saveSpy } = await renderPhotoStep(3);

  await pressButton(photoName);
  await pressButton(actionName);
  await flushUpdates(AUTOSAVE_DELAY_MS);

  const keys = createPhotoKeys(3);
  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({
    photos: expectedIndexes.map((index) => keys[index]),
  });
});

test('a video needs the host’s confirmation', async () => {
  await renderPhotoStep();
  await chooseFiles(/Add a video/, [createLocalFile({ type: 'video/mp4' })]);

  await pressButton('Next: Address');

  expect(screen.getByText(/Confirm that you filmed this video/)).toBeOnTheScreen();
});

test('publishing waits for an unfinished upload', async () => {
  await renderPhotoStep();
  mockApiPending('POST /media');
  await chooseFiles(/Add photos/, [createLocalFile()]);
  await openStep('Address');

  await pressButton('Publish listing');

  expect(screen.getByText(/Wait for your uploads to finish/)).toBeOnTheScreen();
});

test('the draft and the photo survive the app ending while the camera is open', async () => {
  const saveSpy = mockHostListing();
  mockApi('POST /media', media);
  jest.mocked(pickMedia).mockReturnValue(new Promise(() => {}));
  jest.mocked(takePendingFiles).mockResolvedValue([createLocalFile()]);
  const app = await renderEditor();
  await enterText('Street address', '9 Banksia Street');
  await openStep('Photos');
  await pressButton(/Add photos/);
  await pressButton('Take a photo');

  await restartEditor(app);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({
    addressLine: '9 Banksia Street',
    photos: [...createPhotoKeys(1), media.key],
  });
});
