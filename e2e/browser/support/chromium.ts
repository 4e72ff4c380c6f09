import { findChromium } from '../../../apps/api/src/reports/chromium';

export const LAUNCH_OPTIONS = {
  executablePath: await findChromium({ chromiumPath: process.env.CHROMIUM_PATH }),
  args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
} as const;
