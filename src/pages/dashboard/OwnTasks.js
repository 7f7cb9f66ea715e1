import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { taskApi } from '../../api/taskApi';
import { useMembership } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { SectionHeader } from '../../widgets/SectionHeader';
import { LoadState } from '../common/LoadState';
import { TaskRow } from '../tasks/TaskRow';

const MAX_TASK_COUNT = 10;

/** The user's open tasks, most urgent first. */
export const OwnTasks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = { status: 'open', assigneeUid: useMembership().uid };
  const list = usePagedList(taskApi.endpoints.listTasks, filters);

  if (list.data === undefined) return <LoadState resource={list} skeleton="cards" />;
  if (list.items.length === 0) {
    return (
      <EmptyState
        illustration="tasks"
        title={t('dashboard.noOwnTasks')}
        message={t('tasks.empty.assigneeMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.ownTasks')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate(ROUTES.TASKS, filters)}
      />
      {list.items.slice(0, MAX_TASK_COUNT).map(task => (
        <Card key={task.id} isFlush>
          <TaskRow listItem={task} />
        </Card>
      ))}
    </>
  );
};
