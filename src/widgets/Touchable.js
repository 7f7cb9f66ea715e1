import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be pressed. It dims while pressed. */
export const Touchable = ({ role = 'button', style, disabled = false, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
