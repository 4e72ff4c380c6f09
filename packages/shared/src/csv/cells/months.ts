/** How each month's name starts, in lower case without accents, in the languages of these apps. */
const MONTH_STARTS = [
  'jan|ene|gen|ian|sty|oca|tammi|янв|січ',
  'feb|fev|lut|sub|helmi|фев|лют',
  'mar(?!ras)|mrt|mrz|maa|мар|бер',
  'apr|avr|abr|kwi|nis|huhti|апр|квіт',
  'may|mai|mag|maj|mei|touko|маи|мая|трав',
  'jun|juin|giu|iun|cze|haz|kesa|июн|черв',
  'jul|juil|lug|iul|lip|tem|heina|июл|лип',
  'aug|aou|ag|sie|elo|авг|серп',
  'sep|set|wrz|eyl|syys|сен|вер',
  'oct|okt|ott|out|paz$|pazd|eki|loka|окт|жовт',
  'nov|noi|lis|kas|marras|ноя|лист',
  'dec|dez|des|dic|gru|ara|joulu|дек|груд',
].map((starts) => new RegExp(`^(${starts})`));

/** 1 for January, or 0 for a word that names no month. */
export const monthNamed = (word: string) => MONTH_STARTS.findIndex((start) => start.test(word)) + 1;
