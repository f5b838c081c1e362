export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADII = { cell: 8, input: 12, card: 16, header: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const CONTROL_HEIGHT = 52;
