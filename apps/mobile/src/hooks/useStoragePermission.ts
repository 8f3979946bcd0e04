import { useMutation } from '@tanstack/react-query';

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
  const permissionRequest = useMutation({
    mutationFn: () => device.requestStoragePermission(),
    onSuccess: (isGranted) => {
      if (isGranted) {
        onGranted?.();
      }
    },
  });
  const isDenied = permissionRequest.data === false || permissionRequest.isError;
  const missingStatus = isDenied ? 'denied' : 'not_requested';
  return {
    permissionStatus: hasPermission ? 'granted' : missingStatus,
    requestPermission: isDenied ? settingsRequest.mutate : permissionRequest.mutate,
  };
}
