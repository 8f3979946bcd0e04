import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseServices {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  firestore: Firestore;
}

export interface FirebaseServicesOptions {
  firebaseOptions: FirebaseOptions;
  persistence: Persistence;
  /** Required only for a second client in one process. */
  appName?: string;
  /** Called after each initialization, before the first request. */
  configureServices?: (services: FirebaseServices) => void;
}

export function initializeServices(options: FirebaseServicesOptions): FirebaseServices {
  const app = initializeApp(options.firebaseOptions, options.appName);
  const services = {
    app,
    auth: initializeAuth(app, { persistence: options.persistence }),
    functions: getFunctions(app),
    firestore: getFirestore(app),
  };
  options.configureServices?.(services);
  return services;
}
