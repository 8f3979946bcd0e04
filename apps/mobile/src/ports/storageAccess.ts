/** Matches a volume's root by its shape, because a removed SD card is no longer listed. */
export const REMOVABLE_VOLUME_PATTERN = /^\/storage\/(?!emulated(\/|$))[^/]+/;

export interface StorageVolume {
  /** Canonical path of the volume's root. */
  path: string;
  kind: 'primary' | 'sdcard';
}

export interface StorageAccess {
  /** Canonical path of shared storage, such as `/storage/emulated/0`. */
  primaryStoragePath: string;
  /** The entries of the picker's System tab, because Android does not let apps list `/`. */
  systemDirectoryPaths: string[];
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog or settings page, and resolves with the result on return. */
  requestPermission(): Promise<boolean>;
  /** Opens the system settings page on which a denied permission can be granted. */
  openPermissionSettings(): Promise<void>;
  /** Without this permission Android removes GPS tags from photos as they are read. */
  requestMediaLocationPermission(): Promise<boolean>;
  /** Mounted volumes, primary first. */
  listVolumes(): Promise<StorageVolume[]>;
  getCanonicalPath(path: string): Promise<string>;
}
