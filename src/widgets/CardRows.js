import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors } from '../globalStyles';
import { useModal } from '../hooks/useModal';
import { Button } from './Button';
import { Sheet } from './Sheet';

const RowSheet = ({ title, items, renderItem, footer, onOpenItem, onClose }) => {
  const modal = useModal();
  const openItem = item =>
    modal.close(() => {
      onClose();
      onOpenItem(item);
    });

  return (
    <Sheet isTall modal={modal} title={title} onClose={onClose}>
      <FlatList
        data={items}
        renderItem={({ item, index }) => renderItem(item, index, () => openItem(item))}
        ListFooterComponent={footer}
        windowSize={7}
        tabIndex={0}
      />
    </Sheet>
  );
};

/**
 * A flush card's first `maxRowCount` rows, and "See all", which opens them in a virtualised sheet.
 * @param {{key?: string | number, id?: string}[]} props.items
 * @param {(item, index, onPress) => import('react').ReactNode} props.renderItem Its `onPress` calls
 *   `onOpenItem(item)`, once the sheet has closed.
 * @param {import('react').ReactNode} [props.footer] Follows the last row, wherever that is shown.
 */
export const CardRows = ({ maxRowCount, ...listProps }) => {
  const { items, renderItem, footer, onOpenItem } = listProps;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {items.slice(0, maxRowCount).map((item, index) => (
        <Fragment key={item.key ?? item.id}>
          {renderItem(item, index, () => onOpenItem(item))}
        </Fragment>
      ))}
      {items.length > maxRowCount ? (
        <View style={styles.divider}>
          <Button variant="text" label={t('common.seeAll')} onPress={() => setIsOpen(true)} />
        </View>
      ) : (
        footer
      )}
      {isOpen && <RowSheet {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  divider: { borderColor: colors.border, borderTopWidth: 1 },
});
