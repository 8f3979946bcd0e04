import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import { MissingConfigScreen } from './config/MissingConfigScreen';
import type { AppDependencies } from './ports/appDependencies';
import { createAppServices } from './services/createAppServices';

/**
 * Must be called while the bundle loads: a headless start mounts no component, and the services
 * set the background and notification handlers as they are created.
 */
export function registerApp(dependencies: AppDependencies): void {
  const services = createAppServices(dependencies);
  AppRegistry.registerComponent(appName, () => () => <App services={services} />);
}

export function registerMissingConfigScreen(missingKeys: string[]): void {
  AppRegistry.registerComponent(appName, () => () => (
    <MissingConfigScreen missingKeys={missingKeys} />
  ));
}
