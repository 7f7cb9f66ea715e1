import { useMemo } from 'react';

import { isAccessError } from '../../api/sendRequest';
import { taskApi } from '../../api/taskApi';
import { useResource } from '../../hooks/useResource';
import { useQueuedTask } from './queuedTask';

const mergeCopies = (detail, listItem) => {
  if (!detail || !listItem) return detail ?? listItem;
  // The older copy's events would show proof that has since been replaced.
  return Date.parse(listItem.updatedAt) > Date.parse(detail.updatedAt) ? listItem : detail;
};

/**
 * Reads a task with its queued writes applied. `listItem`, a list's copy, stands in until the
 * detail loads, so a listed task can be worked on offline. It has no `events`.
 */
export const useTaskResource = (taskId, listItem) => {
  const resource = useResource(taskApi.endpoints.getTask, taskId);
  const { data: detail, error } = resource;
  const task = useMemo(
    () => (isAccessError(error) ? undefined : mergeCopies(detail, listItem)),
    [detail, error, listItem]
  );
  return { ...resource, data: useQueuedTask(task) };
};
