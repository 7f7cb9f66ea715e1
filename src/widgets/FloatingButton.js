import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../globalStyles';
import { useNotificationOffset } from '../hooks/useNotificationOffset';
import { Button } from './Button';

const MIN_HEIGHT = 52;

/** The main action of a tab. A list under it needs `hasFloatingButton`. */
export const FloatingButton = props => {
  const insets = useSafeAreaInsets();
  // The tab bar's height includes the bottom inset.
  const pageBottom = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  useNotificationOffset(pageBottom - insets.bottom + spacing.gutter + MIN_HEIGHT);
  return <Button icon="plus" style={styles.button} {...props} />;
};

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.sheet,
    bottom: spacing.gutter,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    minHeight: MIN_HEIGHT,
    position: 'absolute',
    right: spacing.gutter,
  },
});
