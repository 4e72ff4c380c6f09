/** What a field's text means: a value, nothing (`undefined`), or a problem to show beside it. */
export type Typed =
  { value: number | undefined; problem?: never } | { value?: never; problem: string };

/** Reads a number that is zero or more, with a decimal point or a decimal comma. */
export function parseNumber(text: string): Typed {
  const typed = text.trim();
  if (!typed) return { value: undefined };
  if (/^[1-9]\d{0,2},\d{3}$/.test(typed)) {
    const asDecimal = Number(typed.replace(',', '.'));
    return { problem: `${typed} is ambiguous: type ${typed.replace(',', '')} or ${asDecimal}.` };
  }
  if (/^[-−][\d.,]/.test(typed)) return { problem: 'This cannot be negative.' };
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(typed)) return { problem: 'Enter a number, such as 102.5.' };
  return { value: Number(typed.replace(',', '.')) };
}

export function parseWholeNumber(text: string): Typed {
  const typed = parseNumber(text);
  return typed.value === undefined || Number.isInteger(typed.value)
    ? typed
    : { problem: 'Enter a whole number.' };
}

/** Reads `45` (minutes), `24:30` or `1:05:00`, and gives minutes. */
export function parseMinutes(text: string): Typed {
  if (!text.includes(':')) return parseNumber(text);
  if (!/^\d+(:[0-5]\d){1,2}$/.test(text.trim())) {
    return { problem: 'Enter minutes, or a time such as 24:30 or 1:05:00.' };
  }
  const seconds = text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return { value: seconds / 60 };
}
