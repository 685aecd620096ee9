import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createConfirmedInspection,
  createInspection,
  HOST_USER,
  mockInspections,
} from '@/test/fixtures/inspection';
import { mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { DashboardInspections } from './dashboard-inspections';
import { PriorityRequestCard } from './priority-request-card';

test('the dashboard lists booked inspections without the requests', async () => {
  mockInspections(createInspection({ id: 'request' }), createConfirmedInspection());

  renderScreen(<DashboardInspections />, { user: HOST_USER });

  expect(await screen.findAllByText('Asha Rai · Kingsford')).toHaveLength(1);
});

test('an accepted request leaves the priority card', async () => {
  const accepted = createInspection({ status: 'accepted' });
  mockInspections(createInspection({ startsAt: '2099-01-31T23:00:00Z' }));
  mockApi('POST /inspections/{id}/accept', accepted);
  renderScreen(<PriorityRequestCard />, { user: HOST_USER });
  const acceptButton = await screen.findByText('Accept');
  mockInspections(accepted);

  fireEvent.press(acceptButton);

  await waitFor(() => expect(screen.queryByText('Inspection request')).toBeNull());
});
