import { getBaseName, type FolderPair, type LocalStorage } from '@pairfold/domain';
import Camera from 'lucide-react-native/icons/camera';
import CardSim from 'lucide-react-native/icons/card-sim';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Music from 'lucide-react-native/icons/music';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { IconComponent } from './iconComponent';

export const STORAGE_ICONS: Record<LocalStorage, IconComponent> = {
  primary: Smartphone,
  sdcard: CardSim,
  internal: Cpu,
  system: Cpu,
};

/** Android gives its standard directories English names in every language. */
const ICONS_BY_NAME: [RegExp, IconComponent][] = [
  [/^(camera|dcim)$/i, Camera],
  [/^(pictures|photos|screenshots)$/i, Images],
  [/^(movies|videos?)$/i, Film],
  [/^(music|podcasts|audiobooks|recordings|ringtones)$/i, Music],
  [/^(documents|notes)$/i, FileText],
  [/^downloads?$/i, Download],
];

export function getDirectoryIcon(path: string): IconComponent {
  const name = getBaseName(path);
  return ICONS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? Folder;
}

export function getPairIcon({
  localUri,
  localStorage,
}: Pick<FolderPair, 'localUri' | 'localStorage'>): IconComponent {
  return localStorage === 'primary' ? getDirectoryIcon(localUri) : STORAGE_ICONS[localStorage];
}
