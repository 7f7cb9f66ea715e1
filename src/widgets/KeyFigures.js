import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from './Text';

/**
 * A row of figures over their labels, which wraps when they do not fit. Falsy ones are skipped.
 * @param {{label: string, value: string, color?: string}[]} props.figures
 */
export const KeyFigures = ({ figures }) => (
  <View style={useIsLargeText() ? styles.column : styles.row}>
    {figures.filter(Boolean).map(({ label, value, color }) => (
      <View key={label} accessible style={styles.figure}>
        <Text variant="title" color={color}>
          {value}
        </Text>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  column: { gap: spacing.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
