const platform = (name) => ({
  preset: `jest-expo/${name}`,
  roots: ['<rootDir>/mobile/src', '<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
});

export default { projects: [platform('ios'), platform('android')], testTimeout: 60_000 };
