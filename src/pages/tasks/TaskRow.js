import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { SplitRow } from '../../widgets/SplitRow';
import { StatusChip } from '../../widgets/StatusChip';
import { Text } from '../../widgets/Text';
import { Touchable } from '../../widgets/Touchable';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { describeDueDate, isTaskOverdue } from './dueDates';
import { useQueuedTask } from './queuedTask';
import { TASK_TYPE_ICONS } from './taskAppearance';
import { TaskStatusChip } from './TaskStatusChip';

/** A task in a flush card. `hasStore` is false in a store's own list. */
export const TaskRow = memo(({ listItem, hasStore = true }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { uid, chainId } = useMembership();
  const task = useQueuedTask(listItem);
  const isOverdue = isTaskOverdue(task, today);

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate(ROUTES.TASK, { taskId: task.id, listItem })}
    >
      <Avatar icon={TASK_TYPE_ICONS[task.type]} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{task.title}</Text>
        <Text variant="caption" color="secondaryText">
          {format.details(
            hasStore ? task.storeName : t(`tasks.types.${task.type}`),
            hasStore && !chainId && task.chainName,
            task.assigneeUid !== uid && format.personName(task.assigneeName)
          )}
        </Text>
        <SplitRow style={styles.footer}>
          <View style={styles.chips}>
            <TaskStatusChip status={task.status} />
            <WriteStatusChip status={task.writeStatus} />
            {task.needsReassignment && (
              <StatusChip label={t('tasks.needsAssignee')} icon="account-alert" tone="warning" />
            )}
          </View>
          <Text
            variant={isOverdue ? 'captionStrong' : 'caption'}
            color={isOverdue ? 'error' : 'secondaryText'}
            style={styles.dueDate}
          >
            {describeDueDate(task, { today, t, format })}
          </Text>
        </SplitRow>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  footer: { marginTop: 6 },
  chips: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: 6 },
  dueDate: { flexShrink: 1 },
});
