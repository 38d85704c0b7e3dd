export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 14, lg: 20, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The width of the centred column on a wide window. */
export const COLUMN_WIDTH = 560;

export const typefaces = {
  serif: { family: 'Fraunces', weight: 600 },
  sans: { family: 'Figtree', weight: 400 },
  sansBold: { family: 'Figtree', weight: 600 },
} as const;
export type Typeface = keyof typeof typefaces;

export const typeScale = {
  display: { face: 'serif', size: 32, lineHeight: 39 },
  title: { face: 'serif', size: 24, lineHeight: 31 },
  heading: { face: 'serif', size: 19, lineHeight: 25 },
  body: { face: 'sans', size: 16, lineHeight: 23 },
  strong: { face: 'sansBold', size: 16, lineHeight: 23 },
  small: { face: 'sans', size: 14, lineHeight: 20 },
  label: { face: 'sansBold', size: 14, lineHeight: 20 },
  caption: { face: 'sansBold', size: 12, lineHeight: 17 },
} as const satisfies Record<string, { face: Typeface; size: number; lineHeight: number }>;
export type TypeStyle = keyof typeof typeScale;
