import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../globalStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, getBoxStyle } from './Field';

/** A field that shows `text` and opens a picker when pressed. */
export const PickerBox = ({ label, text, placeholder, icon, error, hint, disabled, onPress }) => (
  <Field label={label} error={error} hint={hint}>
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={getBoxStyle({ hasError: error, disabled })}
    >
      {icon && <Icon name={icon} />}
      <Text color={text ? 'text' : 'secondaryText'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={disabled ? 'lock-outline' : 'chevron-down'} />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: 16, paddingVertical: spacing.md },
});
