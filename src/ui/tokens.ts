export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { row: 4, small: 8, icon: 16, panel: 24, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.md;
export const MIN_TOUCH_SIZE = 48;
export const ROW_HEIGHT = 68;
export const ROW_GAP = 2;
export const BOTTOM_BAR_HEIGHT = 56;
/** Forms and lists stop growing at this width in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 720;
export const DISABLED_OPACITY = 0.4;

export const TYPE_SCALE = {
  display: { fontSize: 32, lineHeight: 40, face: 'heading' },
  title: { fontSize: 22, lineHeight: 28, face: 'heading' },
  button: { fontSize: 16, lineHeight: 22, face: 'heading' },
  label: { fontSize: 14, lineHeight: 20, face: 'heading' },
  rowTitle: { fontSize: 16, lineHeight: 22, face: 'bodyMedium' },
  body: { fontSize: 16, lineHeight: 22, face: 'body' },
  secondary: { fontSize: 13, lineHeight: 18, face: 'body' },
  caption: { fontSize: 12, lineHeight: 16, face: 'body' },
  smallCaption: { fontSize: 11, lineHeight: 16, face: 'body' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
