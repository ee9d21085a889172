const PATH_ALIASES = { '^@/(.*)$': '<rootDir>/frontend/src/$1' };
const IGNORED_PATHS = ['<rootDir>/.cache'];
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
];

/** Files named *.test.tsx render under each phone's preset. */
const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  moduleNameMapper: PATH_ALIASES,
  modulePathIgnorePatterns: IGNORED_PATHS,
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core free, which doubles the run time on two cores.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      // Global lookups are slow in Jest's sandbox, and the statistical tests make millions.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.tsx?$': ['@swc/jest', { jsc: { parser: { syntax: 'typescript' }, target: 'es2022' } }],
      },
      moduleNameMapper: PATH_ALIASES,
      modulePathIgnorePatterns: IGNORED_PATHS,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
