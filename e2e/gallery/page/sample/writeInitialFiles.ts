import { SD_CARD_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';

import { MINUTES_PER_DAY, type SampleEnvironment } from './sampleEnvironment';
import type { SampleFiles } from './sampleFiles';

const LOCAL_FILE_SIZES = {
  'DCIM/Screenshots/Screenshot_20261228.png': 640_000,
  'Documents/Notes/Home/Budget.xlsx': 44_000,
  'Documents/Notes/Home/Insurance.pdf': 1_300_000,
  'Documents/Notes/Home/Shopping list.md': 1_200,
  'Documents/Notes/Ideas.md': 6_400,
  'Documents/Notes/Old draft.md': 9_000,
  'Documents/Notes/Reading list.md': 3_100,
  'Documents/Notes/Recipes/Lemon cake.md': 2_700,
  'Documents/Notes/Recipes/Paella.md': 3_900,
  'Documents/Notes/Trip plan.md': 16_000,
  'Documents/Notes/Work/Meeting notes.docx': 82_000,
  'Documents/Notes/Work/Roadmap.pptx': 4_600_000,
  'Documents/Notes/Work/Whiteboard.jpg': 2_400_000,
  'Documents/Scans/Passport.pdf': 880_000,
  'Download/Boarding pass.pdf': 210_000,
  'Movies/Birthday.mp4': 310_000_000,
  'Pictures/Wallpapers/Coast.jpg': 3_300_000,
  'Recordings/Voice 001.m4a': 1_900_000,
  [`${SD_CARD_PATH}/Photos/IMG_0001.jpg`]: 3_100_000,
  [`${SD_CARD_PATH}/Videos/VID_0002.mp4`]: 96_000_000,
  '/system/fonts/Roboto-Regular.ttf': 170_000,
  '/system/media/audio/Chime.ogg': 24_000,
};

const REMOTE_FILE_SIZES = {
  '/Documents/Lease.pdf': 760_000,
  '/Family photos/Summer.jpg': 4_100_000,
  '/Media/Music/Harbour Lights/01 Low Tide.mp3': 8_400_000,
  '/Media/Music/Harbour Lights/02 Night Ferry.mp3': 9_700_000,
  '/Media/Music/Harbour Lights/03 North Pier.mp3': 7_200_000,
  '/Media/Videos/Holiday.mp4': 36_000_000_000,
  '/Work/Report.docx': 120_000,
};

export async function writeInitialFiles(
  { fakes, setMinutesAgo }: SampleEnvironment,
  files: SampleFiles,
): Promise<void> {
  await setMinutesAgo(8 * MINUTES_PER_DAY);
  files.writePhotos(24);
  fakes.fileSystem.files.createDirectory(files.getLocalPath('Music'));
  Object.entries(LOCAL_FILE_SIZES).forEach(([path, size]) => files.writeLocalFile(path, size));
  Object.entries(REMOTE_FILE_SIZES).forEach(([path, size]) => files.writeRemoteFile(path, size));
  await setMinutesAgo(0);
}
