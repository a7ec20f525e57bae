const FIXED_COLORS = {
  accent: '#dbee69',
  'accent-soft': '#e8f3a8',
  'accent-strong': '#aec62a',
  // Text and artwork on the accent color.
  'on-accent': '#18181b',
  'danger-fill': '#be123c',
  'warning-fill': '#f59e0b',
  white: '#ffffff',
  banner: '#27272a',
  brand: '#111113',
  // Part pictures have dark outlines, so their background stays light.
  'image-background': '#f0f1f4',
};

/** Each key is also a Tailwind color: `bg-surface`, `text-muted`. */
export const PALETTES = {
  light: {
    ...FIXED_COLORS,
    background: '#f5f6f8',
    surface: '#ffffff',
    fill: '#ebecef',
    // A selected segment, which lies on `fill`.
    raised: '#ffffff',
    border: '#e4e4e7',
    content: '#18181b',
    muted: '#62626b',
    success: '#15703a',
    warning: '#9a4a06',
    danger: '#be123c',
  },
  dark: {
    ...FIXED_COLORS,
    background: '#09090b',
    surface: '#18181b',
    fill: '#27272a',
    raised: '#45454d',
    border: '#2e2e33',
    content: '#fafafa',
    muted: '#a1a1aa',
    success: '#5fdc8c',
    warning: '#fbbf24',
    danger: '#fb7185',
  },
};

export const ACCENT_GRADIENT = ['#e4f48a', '#cde24f'] as const;

export const TILE_TINTS = {
  blue: '#3b82f6',
  green: '#16a34a',
  purple: '#a855f7',
  orange: '#d97706',
  cyan: '#0891b2',
  rose: '#e11d48',
  grey: '#7c7c86',
};

export type ColorScheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[ColorScheme];
export type ColorName = keyof Palette;
export type TileTint = keyof typeof TILE_TINTS;
