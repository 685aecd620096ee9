import { fireEvent, screen } from '@testing-library/react-native';

import type { Notification } from '@/api/generated';
import {
  createNotification,
  mockNotificationSettings,
  mockUnreadNotificationCount,
} from '@/test/fixtures/notification';
import { createPage, mockApi, mockApiPending, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { NotificationBell } from './notification-bell';
import { NotificationsScreen } from './notifications-screen';

function renderNotifications(notifications: Notification[]) {
  mockApi('GET /notifications', createPage(notifications));
  return renderScreen(<NotificationsScreen />);
}

beforeEach(() => {
  mockNotificationSettings();
  mockUnreadNotificationCount(0);
});

describe('NotificationBell', () => {
  it('announces the unread count and opens the list', async () => {
    mockUnreadNotificationCount(3);
    const { getPathname } = renderScreen(<NotificationBell />);

    fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 3 unread' }));

    expect(getPathname()).toBe('/notifications');
  });
});

describe('NotificationsScreen', () => {
  it('shows a skeleton while loading', async () => {
    mockApiPending('GET /notifications');
    renderScreen(<NotificationsScreen />);
    await flushUpdates();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says what will appear in an empty list', async () => {
    renderNotifications([]);

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('loads the list on a retry after an error', async () => {
    mockApiProblem('GET /notifications', 'internal_error', { status: 500 });
    renderScreen(<NotificationsScreen />);
    await flushUpdates(5000);
    mockApi('GET /notifications', createPage([createNotification()]));

    fireEvent.press(screen.getByRole('button', { name: /try again|retry/i }));

    expect(await screen.findByText('Inspection accepted')).toBeOnTheScreen();
  });

  it('opens the target of a pressed row', async () => {
    mockApi('POST /notifications/{id}/read');
    const { getPathname } = renderNotifications([
      createNotification({ targetType: 'receipt', targetId: 'receipt-1' }),
    ]);

    fireEvent.press(await screen.findByText('Inspection accepted'));
    await flushUpdates();

    expect(getPathname()).toBe('/bond/receipts/receipt-1');
  });

  it('marks only the pressed row as read', async () => {
    mockApi('POST /notifications/{id}/read');
    renderNotifications([
      createNotification({ id: 'newer', title: 'Newer', targetType: 'none' }),
      createNotification({ id: 'older', title: 'Older' }),
    ]);

    fireEvent.press(await screen.findByText('Newer'));

    expect(await screen.findByLabelText(/^Newer/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Unread, Older/)).toBeOnTheScreen();
  });

  it('does not offer a read row without a target as a button', async () => {
    renderNotifications([createNotification({ targetType: 'none', isRead: true })]);
    await screen.findByText('Inspection accepted');

    expect(screen.queryByRole('button', { name: /Inspection accepted/ })).toBeNull();
  });

  it('marks everything up to the newest visible row as read', async () => {
    const readRequest = mockApi('POST /notifications/{id}/read');
    renderNotifications([createNotification({ id: 'newer' }), createNotification({ id: 'older' })]);

    fireEvent.press(await screen.findByText('Mark all as read'));
    await flushUpdates(100);

    expect(readRequest).toHaveBeenCalledWith(
      expect.objectContaining({
        path: '/notifications/newer/read',
        query: { includeOlder: 'true' },
      }),
    );
    expect(screen.queryByLabelText(/^Unread/)).toBeNull();
  });

  it('keeps rows unread when marking them fails', async () => {
    mockApiProblem('POST /notifications/{id}/read', 'internal_error', { status: 500 });
    renderNotifications([createNotification()]);

    fireEvent.press(await screen.findByText('Mark all as read'));
    await flushUpdates(100);

    expect(screen.getByLabelText(/^Unread/)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { adapters } = renderNotifications([]);

    fireEvent.press(await screen.findByText('Open settings'));

    expect(adapters.openSettings).toHaveBeenCalled();
  });
});
