import type { SampleEnvironment } from './sampleEnvironment';
import type { SampleFiles } from './sampleFiles';
import type { SamplePairs } from './samplePairs';
import { waitUntil } from './waitUntil';

const PHOTO_COUNT = 38;
const VIDEO_NAMES = ['VID_0410.mp4', 'VID_0411.mp4', 'VID_0412.mp4'];
const VIDEO_BYTES = 320e6;
const HELD_OFFSET = 180e6;
const SIMULATED_BYTES_PER_SECOND = 11.4e6;

/** Resolves when the photos are uploaded and every video is held at `HELD_OFFSET`. */
export async function startCameraUpload(
  { services, fakes, setMinutesAgo, waitForever }: SampleEnvironment,
  sample: SampleFiles & SamplePairs,
): Promise<void> {
  let secondsAgo = 60;
  await setMinutesAgo(2);
  sample.writePhotos(PHOTO_COUNT);
  VIDEO_NAMES.forEach((name) => sample.writeLocalFile(`DCIM/Camera/${name}`, VIDEO_BYTES));
  await setMinutesAgo(secondsAgo / 60);

  const { progress } = services.stores;
  let heldVideoCount = 0;
  fakes.driveStore.hooks.beforeCall = async ({ method, offset = 0, byteCount = 0 }) => {
    if (offset >= HELD_OFFSET) {
      heldVideoCount += 1;
      await waitForever();
    }
    if (method === 'uploadChunk') {
      // The speed is measured from the first bytes that reach the throttled progress store.
      await waitUntil(() => Boolean(progress.getState().overallProgress?.transferredBytes));
    }
    // Advancing the clock gives the progress card its speed without a real delay.
    secondsAgo -= byteCount / SIMULATED_BYTES_PER_SECOND;
    await setMinutesAgo(secondsAgo / 60);
  };
  void services.sync.syncPair(sample.getPair('Camera').id);
  await waitUntil(() => heldVideoCount === VIDEO_NAMES.length);
  await waitUntil(() => Boolean(progress.getState().overallProgress?.bytesPerSecond));
}
