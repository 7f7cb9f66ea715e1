import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useFormat';
import { Card } from '../../widgets/Card';
import { PagedList } from '../common/PagedList';
import { getDueSection } from './dueDates';
import { TaskRow } from './TaskRow';

/** A `listTasks` result as cards, under a heading for each range of due dates. */
export const TaskList = ({ hasStore, ...props }) => {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <PagedList
      layout="cards"
      getSectionTitle={task => t(`tasks.sections.${getDueSection(task, today)}`)}
      renderItem={task => (
        <Card isFlush>
          <TaskRow listItem={task} hasStore={hasStore} />
        </Card>
      )}
      {...props}
    />
  );
};
