export const GUTTER = 20;
export const GAP = 12;
export const MAX_CONTENT_WIDTH = 576;
export const TAB_BAR_HEIGHT = 66;
export const MAX_FONT_SCALE = 1.6;
export const FLOATING_SHADOW = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.14)' };
