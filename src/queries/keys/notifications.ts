export const notificationKeys = {
  lists: ['notifications', 'list'],
  /** The server renders the text, so each language has its own list. */
  list: (language: string) => ['notifications', 'list', language] as const,
  unreadCount: ['notifications', 'unread-count'],
} as const;

/** These have their own prefixes, so that a new notification does not refetch them. */
export const notificationSettingsKey = ['notification-settings'] as const;
export const pushPermissionKey = ['push-permission'] as const;
