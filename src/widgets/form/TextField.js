import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, spacing } from '../../globalStyles';
import { MAX_LENGTHS } from '../../utilities/validation';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field, getBoxStyle } from './Field';

/** A text field of the surrounding form. Other props go to the `TextInput`. */
export const TextField = ({
  name,
  rules,
  label,
  hint,
  icon,
  suffix,
  isLarge = false,
  normalize = text => text,
  ...inputProps
}) => {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={getBoxStyle({ isFocused, hasError: error, disabled: inputProps.readOnly })}>
        {icon && <Icon name={icon} />}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={text => onChange(normalize(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          maxLength={inputProps.multiline ? MAX_LENGTHS.longText : MAX_LENGTHS.name}
          maxFontSizeMultiplier={isLarge ? 1.3 : 2}
          placeholderTextColor={colors.secondaryText}
          {...inputProps}
          style={[
            styles.input,
            isLarge && styles.large,
            inputProps.multiline && styles.multiline,
            inputProps.style,
          ]}
        />
        {Boolean(suffix) && (
          <Text variant="caption" color="secondaryText">
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    minHeight: 48,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  large: { fontFamily: fonts.heading, fontSize: 28 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
