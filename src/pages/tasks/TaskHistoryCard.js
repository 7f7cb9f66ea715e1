import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { Avatar } from '../../widgets/Avatar';
import { Card } from '../../widgets/Card';
import { CardRows } from '../../widgets/CardRows';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { findLatestSubmission } from '../../utilities/taskEvents';
import { EventContent } from './EventContent';
import { TASK_STATUS_APPEARANCES } from './taskAppearance';
import { buildTaskHistory, describeEvent } from './taskHistory';

const MAX_ROW_COUNT = 8;

/** Who did what and when, newest first. The latest proof has a card of its own. */
export const TaskHistoryCard = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ownUid = useMembership().uid;
  const latestSubmissionId = findLatestSubmission(task)?.id;

  const renderEvent = event => (
    <View style={styles.event}>
      <Avatar size={32} {...TASK_STATUS_APPEARANCES[event.status]} />
      <View style={styles.text}>
        <View>
          <Text variant="bodyMedium">{describeEvent(event, { ownUid, t, format })}</Text>
          <Text variant="caption" color="secondaryText">
            {format.timestamp(event.createdAt)}
          </Text>
        </View>
        {event.id !== latestSubmissionId && <EventContent event={event} thumbnailSize={64} />}
      </View>
    </View>
  );

  return (
    <Card isFlush>
      <SectionHeader isInset title={t('tasks.history')} />
      <CardRows
        title={t('tasks.history')}
        items={buildTaskHistory(task).reverse()}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={renderEvent}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
});
