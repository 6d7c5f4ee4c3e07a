// Stand-ins for sound, video and everything drawn natively. Each loads only when it is imported.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-audio', () => require('./standIns/audio'));
jest.mock('expo-camera', () => require('./standIns/camera'));
jest.mock('expo-video', () => require('./standIns/video'));
jest.mock('@shopify/react-native-skia', () => require('./standIns/skia'));
jest.mock('react-native-sortables', () => require('./standIns/lists').sortables);
jest.mock('react-native-reanimated-carousel', () => require('./standIns/lists').carousel);

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Picture', props), {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  }),
}));
jest.mock('@likashefqet/react-native-image-zoom', () => ({
  Zoomable: 'Zoomable',
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('Map', { testID: 'map', ...props }),
  Marker: (props) => require('react').createElement('Marker', { testID: 'marker', ...props }),
}));
jest.mock('expo-keep-awake', () => {
  const reasons = new Set();
  return {
    reasons,
    activateKeepAwakeAsync: async (reason) => void reasons.add(reason),
    deactivateKeepAwake: async (reason) => void reasons.delete(reason),
  };
});
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  impactAsync: async () => undefined,
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./standIns/system').AppState,
}));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  default: require('./standIns/system').BackHandler,
}));
