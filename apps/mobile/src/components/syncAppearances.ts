import type { SyncErrorCode, SyncResult, SyncType } from '@pairfold/domain';
import type { Tone } from '@pairfold/theme';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderX from 'lucide-react-native/icons/folder-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';

import type { IconComponent } from './iconComponent';

export interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const SYNC_TYPE_APPEARANCES: Record<SyncType, Appearance> = {
  two_way_confirm: { icon: ArrowUpDown, tone: 'tertiary' },
  two_way_upload: { icon: ArrowUpDown, tone: 'tertiary' },
  two_way_download: { icon: ArrowUpDown, tone: 'tertiary' },
  upload_only: { icon: ArrowUp, tone: 'primary' },
  download_only: { icon: ArrowDown, tone: 'success' },
  disabled: { icon: Pause, tone: 'neutral' },
};

export const SYNC_RESULT_APPEARANCES: Record<SyncResult, Appearance> = {
  running: { icon: RefreshCw, tone: 'primary' },
  success: { icon: Check, tone: 'success' },
  partial: { icon: TriangleAlert, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'error' },
  cancelled: { icon: CircleStop, tone: 'neutral' },
};

export const SYNC_ERROR_ICONS: Record<SyncErrorCode, IconComponent> = {
  offline: CloudOff,
  drive_unavailable: CloudOff,
  unauthorized: KeyRound,
  drive_forbidden: Ban,
  local_root_inaccessible: FolderLock,
  remote_root_missing: FolderX,
  account_mismatch: UserX,
  drive_full: CloudAlert,
  device_full: HardDrive,
  item_limit_exceeded: Layers,
  depth_limit_exceeded: Layers,
  unexpected: CircleAlert,
};
