import { fireEvent, screen } from '@testing-library/react-native';

import type { UploadPurpose } from '@/api/generated';
import { UploadCard } from '@/components/media/upload-card';
import { Button } from '@/components/ui/button';
import { useMediaUpload } from '@/queries/use-media-upload';
import { createLocalFile, createMedia } from '@/test/fixtures/media';
import { mockApi, mockApiNetworkError } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';
import type { LocalFile } from '@/types/local-file';

jest.mock('@/utils/compress-photo', () => ({
  async compressPhoto(file: LocalFile) {
    if (file.name === 'corrupt.jpg') throw new Error('decode failed');
    return file;
  },
}));

async function startUploads(purpose: UploadPurpose, files: LocalFile[]) {
  const uploadedNames: string[] = [];

  function Uploader() {
    const { uploads, startUploads, cancelUpload, retryUpload } = useMediaUpload({
      purpose,
      onUploaded: (_media, file) => uploadedNames.push(file.name),
    });
    return (
      <>
        <Button label="Start" onPress={() => startUploads(files)} />
        {uploads.map((upload) => (
          <UploadCard
            key={upload.id}
            upload={upload}
            onCancel={cancelUpload}
            onRetry={retryUpload}
          />
        ))}
      </>
    );
  }

  renderScreen(<Uploader />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await flushUpdates();
  return uploadedNames;
}

test('the photos around a corrupt one upload in order', async () => {
  mockApi('POST /media', createMedia());
  const files = ['first.jpg', 'corrupt.jpg', 'last.jpg'].map((name) => createLocalFile({ name }));

  const uploadedNames = await startUploads('listing_photo', files);

  expect(uploadedNames).toEqual(['first.jpg', 'last.jpg']);
});

test('a corrupt photo is explained without a retry', async () => {
  mockApi('POST /media', createMedia());
  const files = ['first.jpg', 'corrupt.jpg', 'last.jpg'].map((name) => createLocalFile({ name }));

  await startUploads('listing_photo', files);

  expect(screen.getByText(/can’t read this photo/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test.each([
  [{ durationMs: 181_000 }, /longer than 3 minutes/],
  [{ byteCount: 201 * 1024 * 1024 }, /over 200 MB/],
])('a video with %o is refused without a request', async (properties, expectedMessage) => {
  const requestSpy = mockApi('POST /media', createMedia());

  await startUploads('listing_video', [createLocalFile({ type: 'video/mp4', ...properties })]);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('a retry repeats the upload ID', async () => {
  const failedSpy = mockApiNetworkError('POST /media');
  const uploadedNames = await startUploads('listing_photo', [createLocalFile()]);
  const retrySpy = mockApi('POST /media', createMedia());

  fireEvent.press(screen.getByText('Try again'));
  await flushUpdates();

  expect(retrySpy.mock.calls[0]?.[0].query).toEqual(failedSpy.mock.calls[0]?.[0].query);
  expect(uploadedNames).toEqual(['room.jpg']);
});

test('a cancelled upload is not delivered', async () => {
  mockApi(
    'POST /media',
    () => new Promise((resolve) => setTimeout(() => resolve(createMedia()), 5000)),
  );
  const uploadedNames = await startUploads('listing_photo', [createLocalFile()]);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel upload of room.jpg' }));
  await flushUpdates(5000);

  expect(uploadedNames).toEqual([]);
  expect(screen.queryByText('Upload failed')).not.toBeOnTheScreen();
});
