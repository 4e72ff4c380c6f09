// Draws the app's icon, splash and favicon from its mark.
import { join } from 'node:path';
import sharp from 'sharp';
import { MARK } from '@midfoot/shared';
import { darkPalette, lightPalette } from '../apps/mobile/src/theme/palette';

const PICTURES = [
  { name: 'icon', pixels: 1024, margin: 28, ink: darkPalette.accent, ground: darkPalette.page },
  // Android masks this to a circle, so the mark keeps to the middle.
  { name: 'icon-foreground', pixels: 1024, margin: 50, ink: darkPalette.accent, ground: 'none' },
  { name: 'splash-light', pixels: 1024, margin: 50, ink: lightPalette.accent, ground: 'none' },
  { name: 'favicon', pixels: 96, margin: 10, ink: darkPalette.accent, ground: darkPalette.page },
];

for (const { name, pixels, margin, ink, ground } of PICTURES) {
  const side = 100 + 2 * margin;
  const { cx, cy, r } = MARK.plate;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <rect width="${side}" height="${side}" fill="${ground}"/>
      <g transform="translate(${margin} ${margin})" fill="none" stroke="${ink}"
         stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${MARK.letter}"/><circle cx="${cx}" cy="${cy}" r="${r}"/>
      </g>
    </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (ground !== 'none') picture.removeAlpha();
  await picture.png().toFile(join(import.meta.dirname, `../apps/mobile/assets/${name}.png`));
}
