import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, TOUCH_TARGET_SIZE } from '../globalStyles';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted notice. `isFullWidth` spans the screen under the header. */
export const Banner = ({
  message,
  title,
  icon,
  tone = 'info',
  actionLabel,
  onAction,
  isFullWidth = false,
}) => {
  const { color, backgroundColor } = tones[tone];
  const isLargeText = useIsLargeText();
  const action = Boolean(actionLabel) && (
    <Touchable onPress={onAction} style={[styles.action, !isLargeText && styles.inlineAction]}>
      <Text variant="captionStrong" style={{ color }}>
        {actionLabel}
      </Text>
    </Touchable>
  );

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, isFullWidth && styles.fullWidth, { backgroundColor }]}
    >
      {icon && (
        <LineIcon variant={title ? 'body' : 'caption'} name={icon} size={18} color={color} />
      )}
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant="bodyStrong" style={{ color }}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'body' : 'caption'} style={{ color }}>
          {message}
        </Text>
        {isLargeText && action}
      </View>
      {!isLargeText && action}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  fullWidth: { borderRadius: 0, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
  },
  inlineAction: { marginVertical: -15 },
});
