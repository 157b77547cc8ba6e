import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,server,dev}/**/__tests__/*.test.ts', 'test/{contract,system}/**/*.test.ts'],
    // Each worker holds up to a dozen connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Loading the server's modules again for each file would double the run time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
  },
});
