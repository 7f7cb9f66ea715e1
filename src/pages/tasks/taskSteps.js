const STEP_STATUSES = ['new', 'in_progress', 'submitted', 'approved'];

/**
 * Returns the stepper's four steps as `{status, state}`. A rejection takes the place of the
 * submission, and a cancellation that of the approval.
 *
 * @param {string[]} pastStatuses The statuses of the task's events.
 * @returns {{status: string, state: 'done' | 'current' | 'upcoming'}[]}
 */
export const buildTaskSteps = (currentStatus, pastStatuses) => {
  const replacedStatus = { rejected: 'submitted', cancelled: 'approved' }[currentStatus];
  const currentIndex = STEP_STATUSES.indexOf(replacedStatus ?? currentStatus);
  const wasReached = status =>
    currentStatus !== 'cancelled' || status === 'new' || pastStatuses.includes(status);

  return STEP_STATUSES.map((status, index) => {
    if (index === currentIndex) return { status: currentStatus, state: 'current' };
    return { status, state: index < currentIndex && wasReached(status) ? 'done' : 'upcoming' };
  });
};
