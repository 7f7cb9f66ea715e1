import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../globalStyles';
import { Card } from './Card';

const Block = ({ width = '100%', height = 12 }) => (
  <View style={[styles.block, { width, height }]} />
);

const Rows = ({ rowCount, hasFigure = false }) =>
  Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      {!hasFigure && <Block width={40} height={40} />}
      <View style={styles.rowText}>
        <Block width={index % 2 ? '50%' : '70%'} />
        <Block width="35%" height={10} />
      </View>
      {hasFigure && <Block width={44} />}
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

const ProgressCards = ({ cardCount }) =>
  Array.from({ length: cardCount }, (_, index) => <ProgressCard key={index} />);

const Tiles = () => (
  <View style={styles.tiles}>
    {['first', 'second', 'third'].map(key => (
      <Card key={key} style={styles.tile}>
        <Block width={28} height={18} />
        <Block width="80%" height={10} />
      </Card>
    ))}
  </View>
);

const Photos = () => (
  <View style={styles.row}>
    <View style={styles.photo} />
    <View style={styles.photo} />
  </View>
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
  figureRows: <Rows hasFigure rowCount={3} />,
  figureCard: (
    <Card isFlush>
      <Rows hasFigure rowCount={6} />
    </Card>
  ),
  photos: <Photos />,
  tiles: <Tiles />,
  cards: <ProgressCards cardCount={4} />,
  dashboard: (
    <>
      <Tiles />
      <ProgressCards cardCount={4} />
    </>
  ),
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
 * Stands in for content during its first load. `cardRows`, `figureRows`, `photos` and `chart` go
 * inside a card.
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
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, padding: spacing.md },
  photo: {
    backgroundColor: colors.mutedSurface,
    borderRadius: radius.control,
    height: 96,
    width: 96,
  },
  rowText: { flex: 1, gap: spacing.sm },
});
