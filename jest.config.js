// These ship ES modules or JSX to React Native, so Babel must see them, as it does in Metro.
const UNCOMPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function projectFor(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test/phone'],
    testMatch: ['**/*.test.*'],
    // test/phone/screens.test.ts runs these.
    testPathIgnorePatterns: ['<rootDir>/test/phone/screens/'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      // React Native's renderer is large, and compiled already.
      'Libraries/Renderer/implementations/',
    ],
    // Looking up a global is slow in Jest's sandbox, and rendering looks these up all the time.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'Map',
      'Math',
      'Object',
      'Reflect',
      'Set',
      'String',
      'Symbol',
    ],
    moduleNameMapper: {
      '^(react-native-svg$|lucide-react-native/icons/)':
        '<rootDir>/test/phone/support/fakeSvg.ts',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 90_000,
  // One for each platform's screens. More would only compile the same modules again.
  maxWorkers: 2,
};
