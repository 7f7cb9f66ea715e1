import { useTranslation } from 'react-i18next';

import { taskApi } from '../../api/taskApi';
import { usePermissions } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { EmptyState } from '../../widgets/EmptyState';
import { FloatingButton } from '../../widgets/FloatingButton';
import { Page } from '../common/Page';
import { TaskFilterBar } from './TaskFilterBar';
import { TaskList } from './TaskList';

/**
 * The Tasks tab, or the tasks of `route.params.store`. The filters are route parameters, so
 * that the Dashboard's tiles can set them.
 */
export const TasksPage = ({ navigation, route }) => {
  const { status = 'open', assigneeUid, store } = route.params ?? {};
  const { t } = useTranslation();
  const { canCreateTasks } = usePermissions();
  const filters = { status, assigneeUid, storeId: store?.id };
  const list = usePagedList(taskApi.endpoints.listTasks, filters);

  const canAddTask = canCreateTasks && store?.status !== 'closed';
  const addTask = () => navigation.navigate(ROUTES.NEW_TASK, { store });
  const isFiltered = status !== 'open' || Boolean(assigneeUid);

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('tasks.noMatches.title')}
      message={t('tasks.noMatches.message')}
      actionLabel={t('tasks.noMatches.action')}
      actionIcon="filter-remove-outline"
      onAction={() => navigation.setParams({ status: 'open', assigneeUid: undefined })}
    />
  ) : (
    <EmptyState
      illustration="tasks"
      title={t('tasks.empty.title')}
      message={t(canAddTask ? 'tasks.empty.message' : 'tasks.empty.assigneeMessage')}
      actionLabel={canAddTask && t('tasks.add')}
      onAction={addTask}
    />
  );

  return (
    <Page
      title={t('common.tabs.tasks')}
      subtitle={store?.name}
      resource={list}
      toolbar={<TaskFilterBar {...filters} onChange={navigation.setParams} />}
    >
      <TaskList
        list={list}
        hasStore={!store}
        emptyState={emptyState}
        hasFloatingButton={canAddTask}
      />
      {canAddTask && list.items.length > 0 && (
        <FloatingButton label={t('tasks.add')} onPress={addTask} />
      )}
    </Page>
  );
};
