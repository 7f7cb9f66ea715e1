import { getTaskEvents } from '../../utilities/taskEvents';

/** The task's creation and every status change since, oldest first. */
export const buildTaskHistory = task => [
  {
    id: task.id,
    status: 'new',
    actorUid: task.assignedBy,
    actorName: task.assignerName,
    createdAt: task.createdAt,
    attachments: [],
  },
  ...getTaskEvents(task),
];

/** "Submitted by Sam Ellis", or "Submitted by you" when the event's actor is `ownUid`. */
export const describeEvent = (event, { ownUid, t, format }) =>
  t(`tasks.events.${event.status}`, {
    name: event.actorUid === ownUid ? t('tasks.self') : format.personName(event.actorName),
  });
