import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '../../globalStyles';
import { Text } from '../Text';
import { LINE_STYLES } from './lineStyles';

/** @param {{line: keyof typeof LINE_STYLES, label: string}[]} props.items */
export const ChartLegend = ({ items }) =>
  items.length > 0 && (
    <View style={styles.legend}>
      {items.map(({ line, label }) => (
        <View key={line} style={styles.item}>
          <Svg width={20} height={4}>
            <Line x1={2} x2={20} y1={2} y2={2} {...LINE_STYLES[line]} />
          </Svg>
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, flexDirection: 'row', flexWrap: 'wrap' },
  item: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
