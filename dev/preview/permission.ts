import type { PermissionAdapter, PermissionStatus } from '@/adapters/permission';

/** Grants on request, unless localStorage holds `denied` under `permission:<name>`. */
export function createPreviewPermission(name: 'camera' | 'notifications'): PermissionAdapter {
  const key = `permission:${name}`;

  async function getPermission(): Promise<PermissionStatus> {
    const status = localStorage.getItem(key);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    if (localStorage.getItem(key) === null) localStorage.setItem(key, 'granted');
    return getPermission();
  }

  return { getPermission, requestPermission };
}
