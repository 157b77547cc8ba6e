const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/mobile/src', '<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
});

/** The other tests cover logic that is the same on both platforms, and run on iOS only. */
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/mobile/src/adapters/**/*.test.ts',
  '<rootDir>/mobile/src/**/*.test.tsx',
  '<rootDir>/test/app/{grid,push,routes}.test.tsx',
];

export default {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testMatch: PLATFORM_DEPENDENT_TESTS },
  ],
  // The default is one fewer than the core count, which leaves one of two cores idle.
  maxWorkers: 2,
  // With a cold cache, the first test to render the routes also compiles them.
  testTimeout: 180_000,
};
