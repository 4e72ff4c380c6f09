/** Colours that tell a state. Each has a tint to stand on. */
export type StateTone = 'accent' | 'good' | 'caution' | 'bad' | 'gold';

/** Every colour that text and icons may take. */
export type Tone = StateTone | 'ink' | 'soft' | 'faint' | 'onFill' | 'onShade';

export interface Palette extends Record<Tone, string> {
  scheme: 'dark' | 'light';
  page: string;
  card: string;
  dialog: string;
  /** Inputs, chips and quiet buttons. */
  field: string;
  pressed: string;
  /** The chosen segment, on a field. */
  thumb: string;
  line: string;
  edge: string;
  /** A chart's bars, but for the lit one. */
  bar: string;
  scrim: string;
  /** Behind selected text. */
  selection: string;
  tint: Record<StateTone, string>;
  /** From a light training day to a heavy one. */
  shades: readonly string[];
}

export const darkPalette: Palette = {
  scheme: 'dark',
  page: '#000000',
  card: '#1A1A1A',
  dialog: '#1E1E1E',
  field: '#2A2A2A',
  pressed: '#323232',
  thumb: '#454545',
  line: '#292D2D',
  edge: '#3A4040',
  bar: '#62686E',
  scrim: '#000000B8',
  selection: '#D2F34B4D',
  ink: '#F5F7F8',
  soft: '#B8BEC5',
  faint: '#969CA3',
  onFill: '#12180A',
  onShade: '#12180A',
  shades: ['#7F9233', '#9AB23B', '#B6D243', '#D2F34B'],
  accent: '#D2F34B',
  good: '#63CC5A',
  caution: '#E8913C',
  bad: '#F27D83',
  gold: '#F5C445',
  tint: {
    accent: '#D2F34B26',
    good: '#63CC5A29',
    caution: '#E8913C29',
    bad: '#F27D8329',
    gold: '#F5C44529',
  },
};

export const lightPalette: Palette = {
  scheme: 'light',
  page: '#F4F4F6',
  card: '#FFFFFF',
  dialog: '#FFFFFF',
  field: '#E9E9ED',
  pressed: '#DFDFE5',
  thumb: '#FFFFFF',
  line: '#E2E2E8',
  edge: '#C9C9D2',
  bar: '#B4B4BE',
  scrim: '#00000066',
  selection: '#A3D11E80',
  ink: '#111114',
  soft: '#52525C',
  faint: '#666670',
  onFill: '#FFFFFF',
  onShade: '#12180A',
  shades: ['#E4F2BA', '#CDE67F', '#B2D648', '#94BD1C'],
  accent: '#4F6A08',
  good: '#2A6B1E',
  caution: '#9C4606',
  bad: '#B3242C',
  gold: '#755C00',
  tint: {
    accent: '#A3D11E38',
    good: '#2A6B1E1A',
    caution: '#A34A071A',
    bad: '#B3242C1A',
    gold: '#F5C44533',
  },
};
