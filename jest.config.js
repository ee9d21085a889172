const PATHS = { '^@/(.*)$': '<rootDir>/frontend/src/$1' };
const IGNORED = ['<rootDir>/.cache'];
const UNBUILT_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
];

/** Files named *.test.tsx render under each phone's preset. */
const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  moduleNameMapper: PATHS,
  modulePathIgnorePatterns: IGNORED,
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      // Global lookups are slow in Jest's sandbox, and the statistical tests make millions.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.tsx?$': ['@swc/jest', { jsc: { parser: { syntax: 'typescript' }, target: 'es2022' } }],
      },
      moduleNameMapper: PATHS,
      modulePathIgnorePatterns: IGNORED,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
