import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { IdSubmissionScreen } from '@/components/verification/id-submission-screen';
import { clearIdDraft, updateIdDraft, useIdDraftStore } from '@/stores/id-draft-store';
import { createLocalFile } from '@/test/fixtures/media';
import { createUser } from '@/test/fixtures/user';
import { createIdSubmission } from '@/test/fixtures/verification';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const PHOTOS = { document: createLocalFile(), selfie: createLocalFile() };

async function renderSubmission() {
  const rendered = renderScreen(<IdSubmissionScreen />, { user: createUser({ idStatus: 'none' }) });
  await flushUpdates();
  return rendered;
}

async function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Send for review' }));
  await flushUpdates(100);
}

test('a missing photo is named without a request', async () => {
  const requestSpy = mockApi('POST /verify/id');
  updateIdDraft({ document: PHOTOS.document });
  await renderSubmission();

  await submitForm();

  expect(screen.getByText('Add a selfie.')).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('a submission returns to the steps', async () => {
  mockApi('POST /verify/id', createIdSubmission());
  updateIdDraft(PHOTOS);
  const { getPathname } = await renderSubmission();

  await submitForm();

  expect(getPathname()).toBe('/verification');
});

test('a submission clears the draft', async () => {
  mockApi('POST /verify/id', createIdSubmission());
  updateIdDraft(PHOTOS);
  await renderSubmission();

  await submitForm();

  expect(useIdDraftStore.getState()).toMatchObject({ document: null, selfie: null });
});

test('a failed submission is explained and keeps the photos', async () => {
  mockApiProblem('POST /verify/id', 'storage_unavailable', { status: 503 });
  updateIdDraft(PHOTOS);
  await renderSubmission();

  await submitForm();

  expect(screen.getByText(/can’t save or load files/)).toBeOnTheScreen();
  expect(useIdDraftStore.getState()).toMatchObject(PHOTOS);
});

test('the draft is intact after the system ends the app', async () => {
  updateIdDraft({ document: PHOTOS.document, displayName: 'Asha Kumari Rai' });
  const storedDraft = await AsyncStorage.getItem('user:id-draft');
  clearIdDraft();
  await AsyncStorage.setItem('user:id-draft', storedDraft ?? '');
  await useIdDraftStore.persist.rehydrate();

  await renderSubmission();

  expect(screen.getByDisplayValue('Asha Kumari Rai')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake document photo' })).toBeOnTheScreen();
});
