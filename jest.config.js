const platform = (name) => ({
  preset: `jest-expo/${name}`,
  roots: ['<rootDir>/mobile/src', '<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
});

export default {
  projects: [platform('ios'), platform('android')],
  // With a cold cache, the first test to render the routes also compiles them.
  testTimeout: 180_000,
};
