import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { Card } from '../../widgets/Card';
import { Text } from '../../widgets/Text';

/** @param {{key: string, label: string, value: string, counts: string}[]} props.rates */
export const TaskRates = ({ rates }) => (
  <View style={styles.row}>
    {rates.map(({ key, label, value, counts }) => (
      <Card key={key} accessible style={styles.card}>
        <Text variant="headline">{value}</Text>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {counts}
        </Text>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
