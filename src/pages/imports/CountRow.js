import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../../widgets/Text';

const MIN_PAIR_WIDTH = 158;
// Beyond it, a pair would be wider than a small phone's card.
const MAX_WIDTH_SCALE = 1.6;

const Count = ({ name, count, isProblem = false }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View accessible style={styles.count}>
      <Text variant="title" color={isProblem && count > 0 ? 'error' : 'text'}>
        {format.number(count)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t(`imports.counts.${name}`, { count })}
      </Text>
    </View>
  );
};

/**
 * Four counts on one line, or two by two where they do not fit.
 * @param {{name: string, count: number, isProblem?: boolean}[]} props.counts Each `name` is a key of
 *   `imports.counts`.
 */
export const CountRow = ({ counts }) => {
  const minWidth = MIN_PAIR_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
  return (
    <View style={styles.row}>
      {[counts.slice(0, 2), counts.slice(2)].map(([first, second]) => (
        <View key={first.name} style={[styles.pair, { minWidth }]}>
          <Count {...first} />
          <Count {...second} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  pair: { flexDirection: 'row', flexGrow: 1 },
  count: { flex: 1 },
});
