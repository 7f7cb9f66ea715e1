import { StyleSheet } from 'react-native';

import { colors, TOUCH_TARGET_SIZE } from '../globalStyles';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({ icon, label, color = colors.text, count = 0, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} size={24} color={color} />
    <CountBadge count={count} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
  badge: { position: 'absolute', right: 2, top: 4 },
});
