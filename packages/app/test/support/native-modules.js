/* global jest */
// What stands in for native code under Jest: a library's own mock wherever it ships one.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-teleport', () => require('react-native-teleport/jest'));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock('react-native-pdf', () => 'NativePdf');
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({}))}));

jest.mock('react-native-vision-camera', () => {
  const device = {id: 'back'};
  return {
    Camera: 'NativeCamera',
    useCameraDevice: jest.fn(() => device),
    useCameraPermission: jest.fn(() => ({hasPermission: true})),
    useCodeScanner: scanner => scanner,
  };
});

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {WEBP: 'webp'},
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const disk = new Map();
  return {
    CachesDirectoryPath: '/caches',
    writeFile: async (path, content) => disk.set(path, content),
    readFile: async path => disk.get(path),
    readDir: async folder =>
      [...disk.keys()]
        .filter(path => path.startsWith(folder))
        .map(path => ({path, isFile: () => true})),
    unlink: async path => disk.delete(path),
  };
});

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, {service}) =>
      entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    Storage: {
      getItemSync: key => items.get(key) ?? null,
      setItemSync: (key, value) => items.set(key, value),
      removeItemSync: key => items.delete(key),
    },
  };
});

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

// The portal's mock leaves a sheet inside what it covers, so hiding that from screen readers would hide the sheet too.
jest.mock('../../../ui/src/overlays/sheetStack', () => ({
  useIsAnySheetOpen: () => false,
  useSheetsAbove: () => 0,
}));
