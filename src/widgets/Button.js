import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '../globalStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Unlike Paper's button, it wraps a long label.
 * @param {'filled' | 'outlined' | 'text'} props.variant
 */
export const Button = ({
  label,
  icon,
  variant = 'filled',
  isDestructive = false,
  isLoading = false,
  style,
  ...props
}) => {
  const accent = isDestructive ? 'error' : 'primary';
  const labelColor = variant === 'filled' ? 'onPrimary' : accent;
  const variantStyle = {
    filled: { backgroundColor: colors[accent], borderColor: colors[accent], borderWidth: 1 },
    outlined: { backgroundColor: colors.surface, borderColor: colors[accent], borderWidth: 1 },
    text: styles.text,
  }[variant];

  return (
    <Touchable aria-busy={isLoading} style={[styles.button, variantStyle, style]} {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={colors[labelColor]} />}
      <Text variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
