const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'tamagui',
  '@tamagui',
  '@gorhom',
  '@shopify',
  '@likashefqet',
  'react-redux',
  '@reduxjs',
  'immer',
  'hucre',
];

// Slow, and they reach no code that differs between the two platforms.
const RUN_ONCE = ['<rootDir>/services/(faults|model).test.js'];

function project(platform, skipped = []) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    // Tamagui ships .mjs files.
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(e2e|bench)/', ...skipped],
    modulePathIgnorePatterns: ['<rootDir>/(dist|dist-native|ios|android)/'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js', '<rootDir>/testing/ui/setup.js'],
  };
}

module.exports = { projects: [project('ios'), project('android', RUN_ONCE)], testTimeout: 60_000 };
