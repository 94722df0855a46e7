import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Icons otherwise load their font asynchronously, outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// The Android date and time dialogs, which jest-expo does not mock.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialogModules = {};
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC.*Picker$/.test(name)
        ? (dialogModules[name] ??= { open: jest.fn() })
        : registry.getEnforcing(name),
  };
});
