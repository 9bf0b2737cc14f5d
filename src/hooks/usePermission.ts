import { useCallback, useEffect, useState } from 'react';
import type { Permission } from '@/device/permission';
import { useIsInForeground } from './useAppStatus';

export interface PermissionControl {
  status: 'unknown' | 'granted' | 'denied';
  /** Resolves with whether the permission is granted. */
  request(): Promise<boolean>;
  /** Forgets a denial, so that its explanation goes away until the next request. */
  dismissDenial(): void;
}

export function usePermission(permission: Permission): PermissionControl {
  const [status, setStatus] = useState<PermissionControl['status']>('unknown');
  const isInForeground = useIsInForeground();

  // The user may come back from the system settings with it granted.
  useEffect(() => {
    if (!isInForeground) return;
    void permission.get().then(({ granted }) => {
      if (granted) setStatus('granted');
    });
  }, [permission, isInForeground]);

  const request = useCallback(async () => {
    const { granted } = await permission.request();
    setStatus(granted ? 'granted' : 'denied');
    return granted;
  }, [permission]);

  return { status, request, dismissDenial: () => setStatus('unknown') };
}
