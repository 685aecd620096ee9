import { fireEvent, screen } from '@testing-library/react-native';

import { useSnackbarStore } from '@/stores/snackbar-store';
import { mockNotificationSettings } from '@/test/fixtures/notification';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { NotificationSettingsScreen } from './notification-settings-screen';

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

describe('NotificationSettingsScreen', () => {
  it('shows a muted category as off', async () => {
    mockNotificationSettings({ mutedCategories: ['roommates'] });
    renderScreen(<NotificationSettingsScreen />);

    expect(await findSwitch('Roommates')).not.toBeChecked();
    expect(await findSwitch('Messages')).toBeChecked();
  });

  it('saves a switch when it is pressed', async () => {
    mockNotificationSettings();
    const saveRequest = mockApi('PUT /me/notification-settings/{category}');
    renderScreen(<NotificationSettingsScreen />);

    fireEvent.press(await findSwitch('Saved rooms'));
    await flushUpdates(100);

    expect(saveRequest).toHaveBeenCalledWith(
      expect.objectContaining({
        path: '/me/notification-settings/savedListings',
        body: { isEnabled: false },
      }),
    );
    expect(await findSwitch('Saved rooms')).not.toBeChecked();
  });

  it('restores the switch and reports a failed save', async () => {
    mockNotificationSettings();
    mockApiProblem('PUT /me/notification-settings/{category}', 'internal_error', { status: 500 });
    renderScreen(<NotificationSettingsScreen />);

    fireEvent.press(await findSwitch('Messages'));
    await flushUpdates(100);

    expect(await findSwitch('Messages')).toBeChecked();
    expect(useSnackbarStore.getState().snackbar).not.toBeNull();
  });

  it('hides the push-only controls when the server has no push gateway', async () => {
    mockNotificationSettings({ isPushAvailable: false });
    renderScreen(<NotificationSettingsScreen />);
    await findSwitch('Inspections');
    await flushUpdates(100);

    expect(screen.queryByRole('switch', { name: 'Messages' })).toBeNull();
    expect(screen.queryByText('Open settings')).toBeNull();
  });
});
