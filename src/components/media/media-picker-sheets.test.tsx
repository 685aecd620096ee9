import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { MediaPickerSheets } from '@/components/media/media-picker-sheets';
import { Button } from '@/components/ui/button';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { useMediaPickerStore } from '@/stores/media-picker-store';
import { createFakePermission } from '@/test/fake-adapters';
import { flushUpdates, renderScreen } from '@/test/render-screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///room.jpg', name: 'room.jpg' }] };
const EXPECTED_FILES = [expect.objectContaining({ uri: 'file:///room.jpg' })];

function mockResult(pickerFunction: unknown, result: object) {
  (pickerFunction as jest.Mock).mockResolvedValue(result);
}

async function renderPicker() {
  const onPick = jest.fn();

  function PhotoField() {
    const picker = useMediaPicker({ id: 'photos', kind: 'photo', onPick });
    return (
      <>
        <Button label="Add" onPress={picker.open} />
        <MediaPickerSheets picker={picker} title="Add a photo" />
      </>
    );
  }

  const { adapters } = renderScreen(<PhotoField />, {
    adapters: { camera: createFakePermission('denied') },
  });
  await flushUpdates();
  return { onPick, adapters };
}

async function pressInOrder(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByText(label));
    await flushUpdates(1000);
  }
}

test('denied camera access links to Settings', async () => {
  const { adapters } = await renderPicker();

  await pressInOrder('Add', 'Take a photo', 'Open Settings');

  expect(adapters.openSettings).toHaveBeenCalled();
});

test('denied photo access offers the file picker', async () => {
  mockResult(ImagePicker.requestMediaLibraryPermissionsAsync, { granted: false });
  mockResult(getDocumentAsync, PICKED_RESULT);
  const { onPick } = await renderPicker();
  await pressInOrder('Add', 'Choose from library');
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

  await pressInOrder('Choose a file');

  expect(onPick).toHaveBeenCalledWith(EXPECTED_FILES);
});

test('a cancelled pick delivers nothing', async () => {
  mockResult(ImagePicker.requestMediaLibraryPermissionsAsync, { granted: true });
  mockResult(ImagePicker.launchImageLibraryAsync, { canceled: true, assets: null });
  const { onPick } = await renderPicker();

  await pressInOrder('Add', 'Choose from library');

  expect(onPick).not.toHaveBeenCalled();
});

test('a photo taken before the system ended the app is delivered after the restart', async () => {
  mockResult(ImagePicker.getPendingResultAsync, PICKED_RESULT);
  useMediaPickerStore.setState({ activePickerId: 'photos' });

  const { onPick } = await renderPicker();

  expect(onPick).toHaveBeenCalledWith(EXPECTED_FILES);
});

test('another picker’s pending photo is not delivered', async () => {
  mockResult(ImagePicker.getPendingResultAsync, PICKED_RESULT);
  useMediaPickerStore.setState({ activePickerId: 'receipt' });

  const { onPick } = await renderPicker();

  expect(onPick).not.toHaveBeenCalled();
});
