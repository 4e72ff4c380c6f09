import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,dev,apps/api}/**/*.test.ts'],
          testTimeout: 30_000,
          isolate: false,
        },
      },
      {
        // Against real PostgreSQL, ffmpeg and the pose model.
        test: {
          name: 'system',
          include: ['e2e/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
