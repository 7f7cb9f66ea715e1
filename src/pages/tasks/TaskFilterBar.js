import { useTranslation } from 'react-i18next';

import { taskApi } from '../../api/taskApi';
import { useFormat } from '../../hooks/useFormat';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useContactOptions } from '../../hooks/useOptions';
import { useResource } from '../../hooks/useResource';
import { Chip, ChipBar } from '../../widgets/Chip';
import { OptionChip } from '../../widgets/OptionChip';
import { TASK_STATUS_APPEARANCES } from './taskAppearance';

const MENU_STATUSES = ['overdue', ...Object.keys(TASK_STATUS_APPEARANCES)];

/** @param {(changes: {status?: string, assigneeUid?: string}) => void} props.onChange */
export const TaskFilterBar = ({ status, assigneeUid, storeId, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { uid } = useMembership();
  const { canCreateTasks } = usePermissions();
  const counts = useResource(taskApi.endpoints.countTasks, { assigneeUid, storeId }).data;
  const colleagues = useContactOptions({ excludeSelf: true }).options;
  const isMenuStatus = MENU_STATUSES.includes(status);

  const renderGroupChip = (group, count) => {
    const label = t(`tasks.statuses.${group}`);
    return (
      <Chip
        label={count ? `${label} ${format.number(count)}` : label}
        isSelected={status === group}
        onPress={() => onChange({ status: group })}
      />
    );
  };

  const statusMenu = (
    <OptionChip
      title={t('tasks.filter.status')}
      options={MENU_STATUSES.map(value => ({ value, label: t(`tasks.statuses.${value}`) }))}
      value={isMenuStatus ? status : undefined}
      onChange={value => onChange({ status: value })}
    />
  );

  // While the menu holds the filter it comes first, and the key scrolls the bar back to it.
  return (
    <ChipBar key={isMenuStatus}>
      {isMenuStatus && statusMenu}
      {renderGroupChip('open', counts?.openCount)}
      {canCreateTasks && renderGroupChip('to_review', counts?.toReviewCount)}
      {renderGroupChip('done')}
      <OptionChip
        title={t('tasks.assignee')}
        allLabel={t('tasks.filter.anyone')}
        options={[{ value: uid, label: t('common.you') }, ...colleagues]}
        value={assigneeUid}
        onChange={value => onChange({ assigneeUid: value })}
      />
      {!isMenuStatus && statusMenu}
    </ChipBar>
  );
};
