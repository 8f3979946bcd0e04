import type { generateContent } from '@pairfold/dev/fakes/fileContent';
import type * as domain from '@pairfold/domain';

import type { Sample } from './sample/sample';
import type { SampleEnvironment } from './sample/sampleEnvironment';

/** The parameter of a scene's browser callbacks, which cannot import modules. */
export interface SceneContext extends SampleEnvironment {
  sample: Sample;
  domain: typeof domain;
  generateContent: typeof generateContent;
}

/** The functions that the harness calls in the page. */
export interface GalleryApi {
  startServices(shouldSignIn: boolean): Promise<SceneContext>;
  mountApp(): Promise<void>;
  setSystemLanguage(languageTag: string): Promise<void>;
  waitForStableDom(): Promise<void>;
}

declare global {
  interface Window {
    gallery: GalleryApi;
    setMinutesAgo: SampleEnvironment['setMinutesAgo'];
  }
}
