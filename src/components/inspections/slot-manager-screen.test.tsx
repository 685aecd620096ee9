import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SlotSchedule } from '@/api/generated';
import {
  createInspection,
  createSchedule,
  createSlot,
  HOST_USER,
  NOW,
} from '@/test/fixtures/inspection';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { SlotManagerScreen } from './slot-manager-screen';

function renderSlotManager(overrides?: Partial<SlotSchedule>) {
  mockApi('GET /host/listings/{id}/slots', createSchedule(overrides));
  renderScreen(<SlotManagerScreen />, {
    user: HOST_USER,
    route: 'listings/[id]/slots',
    url: '/listings/42/slots',
  });
  jest.setSystemTime(NOW);
}

async function addTwoSlots() {
  fireEvent.press(await screen.findByText('Add slots'));
  fireEvent.press(await screen.findByText('9:00 am'));
  fireEvent.press(screen.getByText('Evening'));
  fireEvent.press(screen.getByText('5:30 pm'));
  fireEvent.press(screen.getByText('Add 2 slots'));
}

test('several slots are sent as one local date and times', async () => {
  const createSlots = mockApi('POST /host/listings/{id}/slots', createSchedule());
  renderSlotManager();

  await addTwoSlots();

  await screen.findByText('Slots added.');
  expect(createSlots.mock.calls[0]?.[0].body).toMatchObject({
    date: '2027-01-12',
    durationMin: 30,
    slots: [{ time: '09:00' }, { time: '17:30' }],
  });
});

test('a refused slot is named and the selection stays', async () => {
  mockApiProblem('POST /host/listings/{id}/slots', 'slot_overlap', {
    status: 422,
    parameters: { time: '17:30' },
  });
  renderSlotManager();

  await addTwoSlots();

  expect(await screen.findByText('17:30 overlaps another slot.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: '5:30 pm' })).toBeChecked();
});

test('a request shows the name and badges of its seeker', async () => {
  renderSlotManager({ inspections: [createInspection()] });

  expect(await screen.findByText('Asha Rai')).toBeOnTheScreen();
  expect(screen.getByText('ID verified')).toBeOnTheScreen();
  expect(screen.getByText('Student')).toBeOnTheScreen();
});

test('a slot with a request comes before an earlier open slot', async () => {
  const earlierSlot = createSlot({ id: 'slot-0', startsAt: '2027-01-19T23:00:00Z' });
  renderSlotManager({ slots: [earlierSlot, createSlot()], inspections: [createInspection()] });

  const headings = await screen.findAllByRole('heading', { name: /Jan|Feb/ });

  expect(headings[0]).toHaveTextContent('Needs your answer · Mon 1 Feb');
});

test('removing a booked slot warns before it cancels', async () => {
  const removeSlot = mockApi('DELETE /host/slots/{id}', undefined);
  renderSlotManager({ inspections: [createInspection({ status: 'confirmed' })] });
  fireEvent.press(await screen.findByLabelText('Remove Mon 1 Feb, 10:00 am'));
  await screen.findByText(/This cancels every request and inspection/);

  fireEvent.press(screen.getByText('Remove slot'));

  await waitFor(() => expect(removeSlot).toHaveBeenCalledTimes(1));
});
