import type { Printer } from './printer-types';

export const printer: Printer = {
  async print({ html }) {
    const frame = document.createElement('iframe');
    // Enough for this page to print the frame. The frame itself runs no script.
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    frame.srcdoc = await html();
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
    // Some browsers return while their dialog still needs the frame. The next touch is after it.
    addEventListener('pointerdown', () => frame.remove(), { once: true, capture: true });
  },
};
