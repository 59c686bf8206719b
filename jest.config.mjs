export default {
  maxWorkers: 3,
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{shared,api,contract,sync,dev,upgrade}/**/*.test.ts'],
      transform: { '\\.[mc]?[tj]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // These ship only as ES modules.
      transformIgnorePatterns: ['/node_modules/(?!@noble/|sepa-payment-qr-code/)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    },
    '<rootDir>/tests/native/jest.ios.config.js',
    '<rootDir>/tests/native/jest.android.config.js',
  ],
};
