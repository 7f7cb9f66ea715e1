import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../globalStyles';
import { Card } from '../../widgets/Card';
import { CardNote } from '../../widgets/CardNote';
import { SectionHeader } from '../../widgets/SectionHeader';
import { LoadState } from './LoadState';

/** A detail page's card with the first rows of a `usePagedList` result, and "See all". */
export const PreviewCard = ({
  title,
  list,
  items = list.items,
  renderItem,
  emptyMessage,
  onSeeAll,
  maxRowCount = 4,
  skeleton,
  children,
}) => {
  const { t } = useTranslation();
  const rows = items.slice(0, maxRowCount);

  return (
    <Card isFlush>
      <SectionHeader
        isInset
        title={title}
        actionLabel={onSeeAll && rows.length > 0 && t('common.seeAll')}
        onAction={onSeeAll}
      />
      {rows.map((item, index) => (
        <Fragment key={item.id ?? item.uid}>
          {index > 0 && <View style={styles.divider} />}
          {renderItem(item, index)}
        </Fragment>
      ))}
      {list.data === undefined && <LoadState isCompact resource={list} skeleton={skeleton} />}
      {list.data !== undefined && rows.length === 0 && <CardNote>{emptyMessage}</CardNote>}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.border, height: 1 },
});
