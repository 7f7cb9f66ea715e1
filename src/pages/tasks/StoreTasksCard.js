import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { taskApi } from '../../api/taskApi';
import { usePermissions } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Button } from '../../widgets/Button';
import { PreviewCard } from '../common/PreviewCard';
import { isTaskDone } from './dueDates';
import { TaskRow } from './TaskRow';

export const StoreTasksCard = ({ store }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canCreateTasks } = usePermissions();
  const list = usePagedList(taskApi.endpoints.listTasks, { storeId: store.id });
  const status = list.items.every(isTaskDone) ? 'done' : 'open';

  return (
    <PreviewCard
      title={t('common.tabs.tasks')}
      list={list}
      maxRowCount={3}
      renderItem={task => <TaskRow listItem={task} hasStore={false} />}
      emptyMessage={t('tasks.noneAtStore')}
      onSeeAll={() => navigation.navigate(ROUTES.STORE_TASKS, { store, status })}
    >
      {canCreateTasks && store.status === 'active' && (
        <Button
          variant="text"
          icon="plus"
          label={t('tasks.add')}
          onPress={() => navigation.navigate(ROUTES.NEW_TASK, { store })}
        />
      )}
    </PreviewCard>
  );
};
