import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { taskApi } from '../../api/taskApi';
import { useFormat } from '../../hooks/useFormat';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useContactOptions } from '../../hooks/useOptions';
import { useResource } from '../../hooks/useResource';
import { Chip, ChipBar } from '../../widgets/Chip';
import { OptionSheet } from '../../widgets/OptionSheet';
import { TASK_STATUS_APPEARANCES } from './taskAppearance';

const ANYONE = 'anyone';
const MENU_STATUSES = ['overdue', ...Object.keys(TASK_STATUS_APPEARANCES)];

/** @param {(changes: {status?: string, assigneeUid?: string}) => void} props.onChange */
export const TaskFilterBar = ({ status, assigneeUid, storeId, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { canCreateTasks } = usePermissions();
  const counts = useResource(taskApi.endpoints.countTasks, { assigneeUid, storeId }).data;
  const { uid } = useMembership();
  const colleagues = useContactOptions({ excludeSelf: true }).options;
  const [openSheet, setOpenSheet] = useState(null);

  const renderGroupChip = (group, count) => (
    <Chip
      label={[t(`tasks.statuses.${group}`), count && format.number(count)]
        .filter(Boolean)
        .join(' ')}
      isSelected={status === group}
      onPress={() => onChange({ status: group })}
    />
  );
  const hasMenuStatus = MENU_STATUSES.includes(status);
  const statusMenuChip = (
    <Chip
      hasMenu
      label={t(hasMenuStatus ? `tasks.statuses.${status}` : 'tasks.filter.status')}
      isSelected={hasMenuStatus}
      onPress={() => setOpenSheet('status')}
    />
  );
  const assignees = [
    { value: ANYONE, label: t('tasks.filter.anyone') },
    { value: uid, label: t('common.you') },
    ...colleagues,
  ];
  const assignee = assignees.find(({ value }) => value === (assigneeUid ?? ANYONE));

  // The menu's chip leads while it holds the filter, so that the filter is never off screen.
  return (
    <>
      <ChipBar key={hasMenuStatus}>
        {hasMenuStatus && statusMenuChip}
        {renderGroupChip('open', counts?.openCount)}
        {canCreateTasks && renderGroupChip('to_review', counts?.toReviewCount)}
        {renderGroupChip('done')}
        <Chip
          hasMenu
          label={assignee?.label ?? t('tasks.assignee')}
          isSelected={Boolean(assigneeUid)}
          onPress={() => setOpenSheet('assignee')}
        />
        {!hasMenuStatus && statusMenuChip}
      </ChipBar>
      {openSheet === 'status' && (
        <OptionSheet
          title={t('tasks.filter.status')}
          options={MENU_STATUSES.map(value => ({ value, label: t(`tasks.statuses.${value}`) }))}
          value={status}
          onChange={value => onChange({ status: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'assignee' && (
        <OptionSheet
          title={t('tasks.assignee')}
          options={assignees}
          value={assignee?.value}
          onChange={value => onChange({ assigneeUid: value === ANYONE ? undefined : value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};
