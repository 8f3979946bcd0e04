import { createFakeDependencies } from '@pairfold/dev/fakes/createFakeDependencies';
import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { renderInto } from '@pairfold/dev/preview/page/renderInto';
import * as domain from '@pairfold/domain';
import { App } from '@pairfold/mobile/src/App';
import { resolveLanguage } from '@pairfold/mobile/src/i18n/resolveLanguage';
import { createAppServices } from '@pairfold/mobile/src/services/createAppServices';

import { createSample } from './sample/sample';
import type { SampleEnvironment } from './sample/sampleEnvironment';
import { writeInitialFiles } from './sample/writeInitialFiles';
import { waitForStableDom } from './waitForStableDom';

const fakes = createFakeDependencies();
const services = createAppServices(fakes);
const environment: SampleEnvironment = {
  services,
  fakes,
  setMinutesAgo: window.setMinutesAgo,
  waitForever: () => new Promise(() => {}),
};

window.gallery = {
  async startServices(shouldSignIn) {
    const sample = createSample(environment);
    await writeInitialFiles(environment, sample);
    await services.initializeApp();
    if (shouldSignIn) {
      await services.account.signIn();
    }
    return { ...environment, sample, domain, generateContent };
  },
  async mountApp() {
    await environment.setMinutesAgo(0);
    renderInto(document, 'root', <App services={services} />);
  },
  async setSystemLanguage(languageTag) {
    fakes.deviceInfo.languageTags = [languageTag];
    const { language } = services.stores.configuration.getState().preferences;
    await services.i18n.changeLanguage(resolveLanguage(language, [languageTag]));
  },
  waitForStableDom,
};
