import which from 'which';
import { SetupError, type Settings } from '../settings';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The path of Chromium's executable. */
export async function findChromium({ chromiumPath }: Pick<Settings, 'chromiumPath'>) {
  for (const name of chromiumPath ? [chromiumPath] : USUAL_NAMES) {
    const path = await which(name, { nothrow: true });
    if (path) return path;
  }
  throw new SetupError(
    chromiumPath
      ? `CHROMIUM_PATH is not a program: ${chromiumPath}`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
  );
}

/** Prints in a Chromium of its own, with no scripts and no network, which ends with the job. */
export async function printPdf(executablePath: string, html: string, timeCapMs: number) {
  // Loaded on first use, since it is large and many processes never print.
  const { chromium } = await import('playwright-core');
  const deadline = Date.now() + timeCapMs;
  const browser = await chromium.launch({
    executablePath,
    timeout: timeCapMs,
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: ['--disable-gpu', '--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND'],
    // The server's own shutdown lets a report in progress finish.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const timer = setTimeout(() => void browser.close().catch(() => {}), deadline - Date.now());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: timeCapMs });
    return await page.pdf({
      preferCSSPageSize: true,
      printBackground: true,
      tagged: true,
      outline: true,
    });
  } finally {
    clearTimeout(timer);
    await browser.close();
  }
}
