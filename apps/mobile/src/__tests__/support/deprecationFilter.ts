// The stack navigator and react-native-modal use InteractionManager, which warns on first access.
const writeWarning = console.warn;

jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    writeWarning(message, ...details);
  }
});
