import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../globalStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A heading with an optional link or other content at its end. `isInset` suits a flush card. */
export const SectionHeader = ({ title, actionLabel, onAction, isInset = false, children }) => (
  <View style={[styles.header, isInset && styles.inset]}>
    <Text role="heading" variant="heading" style={styles.title}>
      {title}
    </Text>
    {children}
    {Boolean(actionLabel) && (
      <Touchable aria-label={`${actionLabel}: ${title}`} onPress={onAction} style={styles.action}>
        <Text variant="bodyStrong" color="primary">
          {actionLabel}
        </Text>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  inset: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
  },
});
