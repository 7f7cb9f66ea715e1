import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../globalStyles';
import { Button } from './Button';

/** The main action of a tab. A list under it needs `hasFloatingButton`. */
export const FloatingButton = props => <Button icon="plus" style={styles.button} {...props} />;

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.sheet,
    bottom: spacing.gutter,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    minHeight: 52,
    position: 'absolute',
    right: spacing.gutter,
  },
});
