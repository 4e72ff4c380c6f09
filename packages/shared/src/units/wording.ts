export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // `|| 0` turns the -0 of a tiny negative into 0.
  return Math.round(value * scale) / scale || 0;
}

/** "1,234.5": rounded, with no trailing zeros. */
export function formatNumber(value: number, decimals = 1): string {
  return String(roundTo(value, decimals)).replace(/\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** "+2.5", "−2.5" or "0". */
export function formatChange(value: number, decimals = 1): string {
  const rounded = roundTo(value, decimals);
  const sign = rounded > 0 ? '+' : rounded < 0 ? '−' : '';
  return sign + formatNumber(Math.abs(rounded), decimals);
}

/** "1 set", "3 sets". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "chest", "chest and back", "chest, back and legs". */
export const listOf = (items: readonly string[]) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** "Today · 100 kg", leaving out the parts that are absent. */
export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** "200.1 MB; the limit is 200 MB". Rounded up, so that no file reads as being at the limit. */
export function describeOversize(bytes: number, limitBytes: number): string {
  const megabytes = (size: number) => formatNumber(Math.ceil((size / 1024 ** 2) * 10) / 10);
  return `${megabytes(bytes)} MB; the limit is ${megabytes(limitBytes)} MB`;
}
