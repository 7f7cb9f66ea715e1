export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const radius = { card: 10, control: 8, sheet: 16, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
