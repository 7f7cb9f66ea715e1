import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat, useToday } from '../../hooks/useFormat';
import { ROUTES } from '../../navigation/routes';
import { ActionBar } from '../../widgets/ActionBar';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { OverflowMenu } from '../../widgets/OverflowMenu';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { Page } from '../common/Page';
import { ResourceContent } from '../common/ScrollContent';
import { TaskComments } from '../messages/TaskComments';
import { describeDueDate, isTaskOverdue } from './dueDates';
import { TaskDetailsCard } from './TaskDetailsCard';
import { TaskHistoryCard } from './TaskHistoryCard';
import { TaskNotices } from './TaskNotices';
import { TaskProgressCard } from './TaskProgressCard';
import { TaskProofCard } from './TaskProofCard';
import { useTaskActions } from './useTaskActions';
import { useTaskResource } from './useTaskResource';

const TaskTitle = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isOverdue = isTaskOverdue(task, today);

  return (
    <View style={styles.title}>
      <Text role="heading" variant="title">
        {task.title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {format.details(t(`tasks.types.${task.type}`), task.storeName, task.chainName)}
        {' · '}
        <Text
          variant={isOverdue ? 'captionStrong' : 'caption'}
          color={isOverdue ? 'error' : 'secondaryText'}
        >
          {describeDueDate(task, { today, t, format })}
        </Text>
      </Text>
    </View>
  );
};

/** Shows `route.params.taskId`. A list also passes its copy as `listItem`. */
export const TaskPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const resource = useTaskResource(route.params.taskId, route.params.listItem);
  const task = resource.data;
  const { buttons, menuActions } = useTaskActions(task);

  const footer = buttons.length > 0 && (
    <ActionBar>
      {buttons.map(props => (
        <Button key={props.label} {...props} />
      ))}
    </ActionBar>
  );

  return (
    <Page
      title={t('tasks.title')}
      resource={resource}
      offlineMessage={task && !resource.fetchedAt && t('tasks.offline')}
      headerActions={<OverflowMenu title={task?.title} actions={menuActions} />}
      footer={footer}
    >
      <ResourceContent resource={resource}>
        {() => (
          <>
            <TaskTitle task={task} />
            <TaskNotices
              task={task}
              onReassign={() => navigation.navigate(ROUTES.REASSIGN_TASK, { task })}
            />
            <TaskProgressCard task={task} />
            {Boolean(task.description) && (
              <Card>
                <SectionHeader title={t('tasks.instructions')} />
                <Text selectable>{task.description}</Text>
              </Card>
            )}
            <TaskProofCard task={task} resource={resource} />
            <TaskComments task={task} />
            <TaskDetailsCard task={task} />
            {task.events && <TaskHistoryCard task={task} />}
          </>
        )}
      </ResourceContent>
    </Page>
  );
};

const styles = StyleSheet.create({
  title: { gap: 2 },
});
