import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../widgets/StatusChip';
import { TASK_STATUS_APPEARANCES } from './taskAppearance';

export const TaskStatusChip = ({ status }) => {
  const { t } = useTranslation();
  return <StatusChip label={t(`tasks.statuses.${status}`)} {...TASK_STATUS_APPEARANCES[status]} />;
};
