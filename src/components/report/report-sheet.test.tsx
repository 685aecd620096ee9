import { fireEvent, screen } from '@testing-library/react-native';

import { ReportLink } from '@/components/report/report-link';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

async function openSheet() {
  renderScreen(<ReportLink targetType="listing" targetId="listing-1" />);
  fireEvent.press(await screen.findByText('Report this listing'));
}

async function sendReport(note: string) {
  fireEvent.press(screen.getByText('Scam'));
  fireEvent.changeText(screen.getByLabelText('What happened? (optional)'), note);
  fireEvent.press(screen.getByText('Send report'));
  await flushUpdates();
}

test('a report carries its target, reason and note', async () => {
  const createReport = mockApi('POST /reports', {});
  await openSheet();

  await sendReport('Asked for the bond');

  expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
  expect(createReport.mock.lastCall?.[0].body).toEqual({
    id: expect.any(String),
    targetType: 'listing',
    targetId: 'listing-1',
    reason: 'scam',
    note: 'Asked for the bond',
  });
});

test('a report needs a reason', async () => {
  await openSheet();

  fireEvent.press(screen.getByText('Send report'));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refused report shows the cause and keeps the note', async () => {
  mockApiProblem('POST /reports', 'report_target_not_found', { status: 404 });
  await openSheet();

  await sendReport('Asked for the bond');

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Asked for the bond')).toBeOnTheScreen();
});
