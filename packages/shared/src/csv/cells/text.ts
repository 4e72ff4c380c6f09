/** Lower case, without accents. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

export const foldedWords = (text: string): string[] => fold(text).match(/[\p{L}\p{N}#]+/gu) ?? [];

/** Turns `{ meaning: 'spelling, another spelling' }` into a look-up by spelling. */
export const bySpelling = <Meaning extends string>(table: Partial<Record<Meaning, string>>) =>
  new Map(
    (Object.entries(table) as [Meaning, string][]).flatMap(([meaning, spellings]) =>
      spellings.split(', ').map((spelling) => [spelling, meaning] as const),
    ),
  );

/** Works out each distinct text once: an export repeats its dates and names on every row. */
export function oncePerText<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, compute(text));
    return known.get(text) as Value;
  };
}

// What a spreadsheet would run as a formula, or turn into a number or a date ("5/3/1").
const NOT_KEPT_AS_TEXT = /^[\s=+\-@'＝＋－＠]|^[$(.]?\d[\d\s.,:/%)e+-]*$|^(true|false)$/i;

/** Marks text with the apostrophe that makes a spreadsheet leave it alone. */
export const guardText = (text: string) => (NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text);

export const unguardText = (cell: string) =>
  cell.startsWith("'") && NOT_KEPT_AS_TEXT.test(cell.slice(1)) ? cell.slice(1) : cell;
