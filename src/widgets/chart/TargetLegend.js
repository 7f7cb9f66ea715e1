import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '../../globalStyles';
import { Text } from '../Text';
import { LINE_STYLES } from './lineStyles';

const SAMPLE_WIDTH = 18;

/** Names the target line under the chart, where the line has no room for its label. */
export const TargetLegend = ({ label }) => (
  <View style={styles.legend}>
    <Svg aria-hidden width={SAMPLE_WIDTH} height={2}>
      <Line x1={0} x2={SAMPLE_WIDTH} y1={1} y2={1} {...LINE_STYLES.target} />
    </Svg>
    <Text variant="caption" color="secondaryText" style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  legend: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
  label: { flexShrink: 1 },
});
