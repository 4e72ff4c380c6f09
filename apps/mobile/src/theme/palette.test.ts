import { darkPalette, lightPalette } from './palette';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(tint, ground) {
  const [red, green, blue, alpha] = channels(tint);
  return channels(ground).map((under, at) => [red, green, blue][at] * alpha + under * (1 - alpha));
}

function luminance(colour) {
  const [red, green, blue] = colour.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ground) {
  const [darker, lighter] = [luminance(channels(text)), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([darkPalette, lightPalette])(
  'keeps text at AA contrast in the $scheme theme',
  (palette) => {
    const states = Object.keys(palette.tint);
    const surfaces = ['page', 'card', 'dialog'];
    const pairs = [
      ...['ink', 'soft', 'faint', ...states].flatMap((tone) =>
        [...surfaces, 'field'].map((ground) => [tone, ground, channels(palette[ground])]),
      ),
      ['ink', 'selection', over(palette.selection, palette.field)],
      ...palette.shades.map((shade) => ['onShade', shade, channels(shade)]),
      ...states.map((state) => ['onFill', state, channels(palette[state])]),
      ...states.flatMap((state) =>
        surfaces.flatMap((ground) =>
          [state, 'ink', 'soft'].map((tone) => [
            tone,
            `${state} on ${ground}`,
            over(palette.tint[state], palette[ground]),
          ]),
        ),
      ),
    ];
    expect(pairs.filter(([tone, , ground]) => contrast(palette[tone], ground) < 4.5)).toEqual([]);
  },
);
