import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { useModal } from '../hooks/useModal';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** @typedef {{label: string, icon: string, onPress: Function, isDestructive?: boolean}} Action */

/** @param {Action[]} props.actions */
export const ActionSheet = ({ title, actions, onClose }) => {
  const modal = useModal();
  const selectAction = onPress =>
    modal.close(() => {
      onClose();
      onPress();
    });

  return (
    <Sheet modal={modal} title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'text'}
            leading={
              <Icon name={icon} size={22} color={isDestructive ? colors.error : undefined} />
            }
            hasChevron={false}
            onPress={() => selectAction(onPress)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
});
