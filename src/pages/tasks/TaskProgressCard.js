import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../hooks/useMembership';
import { Card } from '../../widgets/Card';
import { Text } from '../../widgets/Text';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { buildTaskHistory, describeEvent } from './taskHistory';
import { TaskStepper } from './TaskStepper';

/** The stepper, with who set the current status and when. */
export const TaskProgressCard = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ownUid = useMembership().uid;
  // Large text turns the stepper into a left-aligned column.
  const isCentered = !useIsLargeText();
  const history = buildTaskHistory(task);
  const event = history.findLast(({ status }) => status === task.status);

  return (
    <Card>
      <TaskStepper status={task.status} pastStatuses={history.map(({ status }) => status)} />
      <View style={[styles.footer, isCentered && styles.centeredRow]}>
        <Text
          variant="caption"
          color="secondaryText"
          style={[styles.caption, isCentered && styles.centeredText]}
        >
          {event
            ? format.details(
                describeEvent(event, { ownUid, t, format }),
                format.timestamp(event.createdAt)
              )
            : t('tasks.statusLabel', { status: t(`tasks.statuses.${task.status}`) })}
        </Text>
        {task.writeStatus === 'pending' && <WriteStatusChip status="pending" />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
  },
  caption: { flexShrink: 1 },
  centeredRow: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});
