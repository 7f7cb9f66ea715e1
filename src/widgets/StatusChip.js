import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../globalStyles';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status as icon and word. */
export const StatusChip = ({ label, icon, tone = 'neutral' }) => {
  const { color, backgroundColor } = tones[tone];
  // The outer row keeps the chip at its own width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor }]}>
        <Icon name={icon} size={14} color={color} />
        <Text variant="captionStrong" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
