module.exports = {
  testMatch: ['**/*.check.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 900_000,
};
