export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { cell: 6, control: 10, card: 14, sheet: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

export const DISABLED_OPACITY = 0.4;

export const pageWidth = { form: 560, list: 720, dashboard: 1040 } as const;

/** Window widths from which the side rail, and then two columns, fit. */
export const breakpoint = { rail: 840, columns: 1180 } as const;
