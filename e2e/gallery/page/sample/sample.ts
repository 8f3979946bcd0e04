import type { SampleEnvironment } from './sampleEnvironment';
import { createSampleFiles, type SampleFiles } from './sampleFiles';
import { createSamplePairs, type SamplePairs } from './samplePairs';
import { createSampleRuns, type SampleRuns } from './sampleRuns';
import { startCameraUpload } from './startCameraUpload';

/** The setup that several scenes share. */
export interface Sample extends SampleFiles, SamplePairs, SampleRuns {
  startCameraUpload(): Promise<void>;
}

export function createSample(environment: SampleEnvironment): Sample {
  const files = createSampleFiles(environment);
  const base = { ...files, ...createSamplePairs(environment, files) };
  return {
    ...base,
    ...createSampleRuns(environment, base),
    startCameraUpload: () => startCameraUpload(environment, base),
  };
}
