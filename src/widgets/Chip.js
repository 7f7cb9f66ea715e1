import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing, tones, TOUCH_TARGET_SIZE } from '../globalStyles';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter or a shortcut. `hasMenu` marks one that opens a picker. `icon` follows the label. */
export const Chip = ({
  label,
  isSelected = false,
  hasMenu = false,
  icon = hasMenu && 'chevron-down',
  onPress,
}) => {
  const { color, backgroundColor } = tones[isSelected ? 'selected' : 'neutral'];
  const selectionProps = hasMenu ? {} : { role: 'checkbox', 'aria-checked': isSelected };
  return (
    <Touchable onPress={onPress} style={styles.target} {...selectionProps}>
      <View style={[styles.chip, { backgroundColor }]}>
        <Text variant="captionMedium" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
        {Boolean(icon) && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

/** Chips that wrap, inside a form or a card. */
export const ChipGroup = ({ children }) => <View style={styles.group}>{children}</View>;

/** Chips that scroll sideways, as a page's toolbar. Large text hides most, so it has a scrollbar. */
export const ChipBar = ({ children }) => {
  const scrollRef = useRef(null);
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={isLargeText}
      persistentScrollbar
      // iOS has no persistent scrollbar.
      onContentSizeChange={() => isLargeText && scrollRef.current?.flashScrollIndicators()}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: 288,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  chip: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  group: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
