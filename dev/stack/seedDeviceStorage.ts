import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { containsPath } from '@pairfold/domain';

import { PRIMARY_STORAGE_PATH, SD_CARD_PATH } from '../fakes/fakeStorageAccess';
import { DEVICE_MOUNTS, resolveDevicePath } from '../preview/bridge/deviceMounts';
import { generateSamplePhoto } from './samplePhoto';

/** The content of each sample file by device path: its text, or the seed of its photo. */
const SAMPLE_FILES: Record<string, string | number> = {
  [`${PRIMARY_STORAGE_PATH}/DCIM/Camera/IMG_0001.jpg`]: 1,
  [`${PRIMARY_STORAGE_PATH}/DCIM/Camera/IMG_0002.jpg`]: 2,
  [`${PRIMARY_STORAGE_PATH}/DCIM/Camera/IMG_0003.jpg`]: 3,
  [`${PRIMARY_STORAGE_PATH}/Documents/Notes/Home/Budget.csv`]: 'Item,Cost\nRent,900\nFood,320\n',
  [`${PRIMARY_STORAGE_PATH}/Documents/Notes/Shopping list.md`]: '- Lemons\n- Rice\n- Olive oil\n',
  [`${PRIMARY_STORAGE_PATH}/Documents/Notes/Trip plan.md`]: '# Trip\n\nThe train leaves at 9:15.\n',
  [`${PRIMARY_STORAGE_PATH}/Download/Ticket.txt`]: 'Coach 4, seat 21\n',
  [`${PRIMARY_STORAGE_PATH}/Music/Favourites.m3u`]: '#EXTM3U\n',
  [`${PRIMARY_STORAGE_PATH}/Pictures/Wallpaper.jpg`]: 4,
  [`${SD_CARD_PATH}/Photos/IMG_0100.jpg`]: 5,
  '/system/fonts/fonts.xml': '<familyset />\n',
  '/system/media/default_wallpaper.jpg': 6,
};

/** Creates each missing mount with its sample files. An existing mount stays as it is. */
export function seedDeviceStorage(dataDirectory: string): void {
  for (const { devicePath } of DEVICE_MOUNTS) {
    const mountDirectory = resolveDevicePath(dataDirectory, devicePath);
    if (existsSync(mountDirectory)) {
      continue;
    }
    mkdirSync(mountDirectory, { recursive: true });
    for (const [path, content] of Object.entries(SAMPLE_FILES)) {
      if (containsPath(devicePath, path)) {
        const hostPath = resolveDevicePath(dataDirectory, path);
        mkdirSync(dirname(hostPath), { recursive: true });
        writeFileSync(
          hostPath,
          typeof content === 'string' ? content : generateSamplePhoto(content),
        );
      }
    }
  }
}
