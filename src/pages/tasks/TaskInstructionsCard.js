import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { Card } from '../../widgets/Card';
import { DetailRow } from '../../widgets/DetailRow';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';

export const TaskInstructionsCard = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const membership = useMembership();
  const getName = (uid, name) =>
    uid === membership.uid ? t('common.you') : format.personName(name);

  return (
    <Card>
      <SectionHeader title={t('tasks.instructions')} />
      <Text selectable color={task.description ? 'text' : 'secondaryText'}>
        {task.description || t('tasks.noInstructions')}
      </Text>
      <View style={styles.divider} />
      <DetailRow label={t('tasks.assignee')} value={getName(task.assigneeUid, task.assigneeName)} />
      <DetailRow label={t('tasks.assigner')} value={getName(task.assignedBy, task.assignerName)} />
      <DetailRow label={t('tasks.dueDate')} value={format.date(task.dueDate, 'weekday')} />
      <DetailRow
        label={t('tasks.proof.title')}
        value={t(task.proofRequired ? 'tasks.proof.required' : 'tasks.proof.optional')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.border, height: 1, marginVertical: spacing.xs },
});
