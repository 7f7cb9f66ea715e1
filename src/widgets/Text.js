import { Text as NativeText } from 'react-native';

import { colors, typography } from '../globalStyles';

export const MAX_FONT_SCALE = 2;
// Large type is already legible, and doubling it would not fit a phone.
const MAX_HEADING_SCALES = { display: 1.2, headline: 1.3, title: 1.5, heading: 1.75 };

/**
 * @param {keyof typeof typography} props.variant
 * @param {keyof typeof colors} props.color
 */
export const Text = ({ variant = 'body', color = 'text', style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
    style={[typography[variant], { color: colors[color] }, style]}
    {...props}
  />
);
