import { createSampleBackups, type SampleBackups } from './sampleBackups';
import { createSampleDeletions, type SampleDeletions } from './sampleDeletions';
import type { SampleEnvironment } from './sampleEnvironment';
import { createSampleFiles, type SampleFiles } from './sampleFiles';
import { createSamplePairs, type SamplePairs } from './samplePairs';
import { createSamplePairStates, type SamplePairStates } from './samplePairStates';
import { createSampleRuns, type SampleRuns } from './sampleRuns';
import { startCameraUpload } from './startCameraUpload';

/** The setup that several scenes share. */
export interface Sample
  extends SampleBackups, SampleDeletions, SampleFiles, SamplePairs, SamplePairStates, SampleRuns {
  startCameraUpload(): Promise<void>;
}

export function createSample(environment: SampleEnvironment): Sample {
  const files = createSampleFiles(environment);
  const base = { ...files, ...createSamplePairs(environment, files) };
  const runs = createSampleRuns(environment, base);
  return {
    ...base,
    ...runs,
    ...createSampleBackups(environment, base),
    ...createSampleDeletions(environment, base),
    ...createSamplePairStates(environment, { ...base, ...runs }),
    startCameraUpload: () => startCameraUpload(environment, base),
  };
}
