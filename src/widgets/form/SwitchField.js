import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { Text } from '../Text';

export const SwitchField = ({ name, label, hint }) => {
  const { field } = useController({ name });
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyMedium">{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ false: colors.inputOutline, true: colors.illustrationAccent }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: { flex: 1 },
});
