import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

interface StoragePermission {
  permissionStatus: 'granted' | 'not_requested' | 'denied';
  /** Opens the system settings after a denial, because Android may not show its dialog again. */
  requestPermission: () => void;
}

export function useStoragePermission(onGranted?: () => void): StoragePermission {
  const { device } = useServices();
  const hasPermission = useAppStore('device', (state) => state.hasStoragePermission);
  const settingsRequest = useMutation({ mutationFn: () => device.openStorageSettings() });
  const permissionRequest = useMutation({ mutationFn: () => device.requestStoragePermission() });

  // A grant in the system settings arrives through the store, not as the result of a request.
  const isRequestGranted = hasPermission && !permissionRequest.isIdle;
  const notifyGranted = useEffectEvent(() => onGranted?.());
  useEffect(() => {
    if (isRequestGranted) {
      notifyGranted();
    }
  }, [isRequestGranted]);

  const isDenied = permissionRequest.data === false || permissionRequest.isError;
  const missingStatus = isDenied ? 'denied' : 'not_requested';
  return {
    permissionStatus: hasPermission ? 'granted' : missingStatus,
    requestPermission: isDenied ? settingsRequest.mutate : permissionRequest.mutate,
  };
}
