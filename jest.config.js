const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@tamagui',
  '@gorhom',
  '@shopify',
  '@likashefqet',
  'react-redux',
  '@reduxjs',
  'immer',
  'hucre',
  'saxen',
];

const RULES = '<rootDir>/(catalog|constants|utils)/';

// Whatever reaches the phone's files, pickers, keyboard, gestures or Back button.
const PLATFORM_MATTERS = [
  '<rootDir>/(app|device|components)/**/*.test.js',
  '<rootDir>/views/(ItemEditor|Lock|Map|Settings)/**/*.test.js',
  '<rootDir>/services/backup/(backUp|roundTrip).test.js',
  '<rootDir>/services/editor/attachments.test.js',
  '<rootDir>/services/export/exportPdf.test.js',
  '<rootDir>/services/importing/storing.test.js',
  '<rootDir>/testing/fixtures/*.test.js',
];

const SOURCE = String.raw`^(?!.*/node_modules/).*\.tsx?$`;
const ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(dist|dist-native|ios|android)/'];

const rules = {
  displayName: 'rules',
  testMatch: [`${RULES}**/*.test.js`],
  moduleNameMapper: ALIAS,
  modulePathIgnorePatterns,
  transformIgnorePatterns: ['/node_modules/(?!hucre|saxen)'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
};

function phone(platform, testMatch) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller, ...options }] = preset.transform['\\.[jt]sx?$'];
  // Screens are tested as they ship, memoised by React's compiler.
  const compiled = [babel, { ...options, caller: { ...caller, supportsReactCompiler: true } }];
  return {
    ...preset,
    displayName: platform,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', RULES],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, ...ALIAS },
    // Tamagui ships .mjs files.
    transform: {
      [SOURCE]: compiled,
      ...preset.transform,
      '\\.mjs$': [babel, { ...options, caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    modulePathIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js', '<rootDir>/testing/ui/setup.js'],
  };
}

module.exports = {
  projects: [rules, phone('ios', ['**/*.test.js']), phone('android', PLATFORM_MATTERS)],
  testSequencer: '<rootDir>/testing/sequencer.js',
  maxWorkers: '100%',
  testTimeout: 120_000,
  // A worker that has run the screens takes longer than the usual half second to free its memory.
  workerGracefulExitTimeout: 10_000,
};
