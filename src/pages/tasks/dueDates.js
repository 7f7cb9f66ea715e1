// These read `today`, not the server's `isOverdue`, so that a cached task becomes overdue offline.

import { countDaysBetween } from '../../utilities/dates';

const DONE_STATUSES = ['approved', 'cancelled'];
const WEEK_DAY_COUNT = 7;

export const isTaskDone = ({ status }) => DONE_STATUSES.includes(status);

export const isTaskOverdue = (task, today) => !isTaskDone(task) && task.dueDate < today;

/** @returns {'overdue' | 'today' | 'week' | 'later' | 'done'} The task's heading in a list. */
export const getDueSection = (task, today) => {
  if (isTaskDone(task)) return 'done';
  const dayCount = countDaysBetween(today, task.dueDate);
  if (dayCount < 0) return 'overdue';
  if (dayCount === 0) return 'today';
  return dayCount <= WEEK_DAY_COUNT ? 'week' : 'later';
};

/** "2 days overdue", "Due tomorrow", "Due Saturday", "Due 7 Mar" */
export const describeDueDate = (task, { today, t, format }) => {
  const dayCount = countDaysBetween(today, task.dueDate);
  if (isTaskDone(task) || dayCount >= WEEK_DAY_COUNT) {
    return t('tasks.due.date', { date: format.date(task.dueDate) });
  }
  if (dayCount < 0) {
    return t('tasks.due.overdue', { count: -dayCount, amount: format.number(-dayCount) });
  }
  if (dayCount === 0) return t('tasks.due.today');
  if (dayCount === 1) return t('tasks.due.tomorrow');
  return t('tasks.due.date', { date: format.date(task.dueDate, 'weekdayOnly') });
};
