import { defineScene } from '../defineScene';

defineScene('startup-failed', {
  setUp: ({ services }) => {
    services.initializeApp = () => Promise.reject(new Error('configuration.json is unreadable'));
  },
  expectedText: 'Pairfold couldn’t start',
});
