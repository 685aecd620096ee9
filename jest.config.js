process.env.EXPO_PUBLIC_API_URL = 'http://api.test';
process.env.TZ = 'Australia/Sydney';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/limit-stack-traces.ts', '<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/reset-state.ts'],
    clearMocks: true,
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      // React's prebuilt renderer is plain JavaScript, and the slowest file to transform.
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/mocks/svg.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@/(assets|test)/(.*)$': '<rootDir>/$1/$2',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Jest leaves one core idle by default, which on two cores means no parallelism.
  maxWorkers: '100%',
  // The first test of a file also pays for transforming the modules that it loads.
  testTimeout: 120_000,
};
