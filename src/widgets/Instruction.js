import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../globalStyles';
import { Text } from './Text';

/** Replaces a button that is not available yet, and says what it waits for. */
export const Instruction = ({ children }) => (
  <View style={styles.frame}>
    <Text variant="bodyMedium" color="secondaryText" style={styles.text}>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  text: { textAlign: 'center' },
});
