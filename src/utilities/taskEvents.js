/** A task's stored events, if loaded, followed by those of its queued writes. */
export const getTaskEvents = task => [...(task.events ?? []), ...task.queuedEvents];

export const findLatestSubmission = task =>
  getTaskEvents(task).findLast(({ status }) => status === 'submitted');
