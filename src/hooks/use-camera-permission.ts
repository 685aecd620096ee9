import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { PermissionStatus } from '@/adapters/permission';

/** Asks on mount, and reads the permission again when the user returns from Settings. Null while asking. */
export function useCameraPermission(): PermissionStatus | null {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
