export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type PermissionAdapter = {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system no longer allows it. */
  requestPermission: () => Promise<PermissionStatus>;
};
