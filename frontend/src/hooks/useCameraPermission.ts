import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Requests permission if `shouldRequest`, and re-reads it when the user returns from Settings. */
export function useCameraPermission(shouldRequest: boolean): 'pending' | 'granted' | 'denied' {
  const { lifecycle } = useRuntime();
  const [permission, , refreshPermission] = useCameraPermissions({ request: shouldRequest });

  useEffect(() => lifecycle.foreground.on(refreshPermission), [lifecycle, refreshPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
