import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../globalStyles';
import { Card } from './Card';

const Block = ({ width = '100%', height = 12 }) => (
  <View style={[styles.block, { width, height }]} />
);

const Rows = ({ rowCount }) =>
  Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Block width={40} height={40} />
      <View style={styles.rowText}>
        <Block width={index % 2 ? '50%' : '70%'} />
        <Block width="35%" height={10} />
      </View>
    </View>
  ));

const ProgressCard = () => (
  <Card style={styles.stack}>
    <Block width="55%" height={16} />
    <Block width="35%" height={10} />
    <Block height={10} />
    <Block width="45%" height={10} />
  </Card>
);

const Bubble = ({ width, isOwn }) => (
  <Card style={{ alignSelf: isOwn ? 'flex-end' : 'flex-start', width }}>
    <Block />
    <Block width="40%" height={10} />
  </Card>
);

const SHAPES = {
  bubbles: ['60%', '70%', '45%', '55%'].map((width, index) => (
    <Bubble key={width} width={width} isOwn={index % 2 === 1} />
  )),
  cardRows: <Rows rowCount={2} />,
  rows: (
    <Card isFlush>
      <Rows rowCount={6} />
    </Card>
  ),
  cards: ['first', 'second', 'third', 'fourth'].map(key => <ProgressCard key={key} />),
  chart: <View style={{ backgroundColor: colors.mutedSurface, borderRadius: 8, height: 170 }} />,
  detail: (
    <>
      <ProgressCard />
      <Card isFlush>
        <Rows rowCount={4} />
      </Card>
    </>
  ),
};

/**
 * Stands in for content during its first load. `cardRows` and `chart` go inside a card.
 * @param {keyof typeof SHAPES} props.shape
 */
export const Skeleton = ({ shape = 'rows' }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {SHAPES[shape]}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: { backgroundColor: colors.mutedSurface, borderRadius: radius.pill },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1, gap: spacing.sm },
});
