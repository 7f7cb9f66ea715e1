import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../../widgets/Text';

/** @param {{label: string, count: number, isProblem?: boolean}[]} props.counts */
export const CountRow = ({ counts }) => {
  const format = useFormat();
  return (
    <View style={styles.row}>
      {counts.map(({ label, count, isProblem }) => (
        <View key={label} accessible style={styles.count}>
          <Text variant="title" color={isProblem && count > 0 ? 'error' : 'text'}>
            {format.number(count)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1 },
});
