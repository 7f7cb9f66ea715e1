export { colors, tones } from './colors';
export { radius, spacing, TOUCH_TARGET_SIZE } from './dimensions';
export { fonts, typography } from './typography';
