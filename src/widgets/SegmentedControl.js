import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '../globalStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = 6;

/** One choice among two or three. @param {{value, label}[]} props.options */
export const SegmentedControl = ({ label, options, value, onChange, disabled = false }) => (
  <View role="radiogroup" aria-label={label} style={styles.control}>
    <View style={styles.track} />
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[styles.target, isSelected && styles.selectedTarget]}
        >
          <View style={[styles.segment, isSelected && styles.selectedSegment]}>
            <Text
              variant={isSelected ? 'captionStrong' : 'captionMedium'}
              color={isSelected ? 'text' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  control: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: 3 },
  track: {
    backgroundColor: colors.mutedSurface,
    borderRadius: radius.control,
    bottom: TRACK_INSET,
    left: 0,
    position: 'absolute',
    right: 0,
    top: TRACK_INSET,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: TRACK_INSET + 3,
  },
  // A locked control's value stays legible.
  selectedTarget: { opacity: 1 },
  segment: {
    borderRadius: radius.control - 2,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  selectedSegment: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
});
