import { defineScene } from '../defineScene';

defineScene('account-ready', {
  isSignedIn: false,
  expectedText: 'Choose account',
  formats: ['default', 'small-es', 'zh'],
});

defineScene('account-in-progress', {
  isSignedIn: false,
  setUp: ({ fakes, waitForever }) => {
    fakes.oauthConsent.requestConsent = waitForever;
  },
  runSteps: (app) => app.pressControl('button', 'Choose account'),
  expectedText: 'Signing in',
});

defineScene('account-cancelled', {
  isSignedIn: false,
  setUp: ({ fakes }) => {
    fakes.oauthConsent.response = 'cancel';
  },
  runSteps: (app) => app.pressControl('button', 'Choose account'),
  expectedText: 'Sign-in cancelled',
});

defineScene('account-offline', {
  isSignedIn: false,
  setUp: ({ fakes }) => fakes.networkMonitor.setStatus('offline'),
  expectedText: 'Connect to sign in',
});

defineScene('account-drive-access-not-granted', {
  isSignedIn: false,
  setUp: ({ fakes }) => {
    fakes.oauthConsent.response = 'approve_without_drive';
  },
  runSteps: (app) => app.pressControl('button', 'Choose account'),
  expectedText: 'Pairfold needs access to your drive',
  formats: ['default', 'small-es'],
});

defineScene('account-service-error', {
  isSignedIn: false,
  setUp: ({ fakes }) => {
    fakes.oauthConsent.response = 'fail';
  },
  runSteps: (app) => app.pressControl('button', 'Choose account'),
  expectedText: 'Couldn’t sign in',
});

defineScene('account-refresh-refused', {
  setUp: ({ fakes }) => fakes.authClient.setSignedInAccountId(null),
  expectedText: 'You were signed out',
});
