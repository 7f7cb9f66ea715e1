import { addRecord, buildPage, FakeApiError, getRecord, getTimestamp } from '../records';
import { claimAttachments } from './attachments';

const DONE_STATUSES = ['approved', 'cancelled'];

const getName = (db, uid) => db.users.find(({ membership }) => membership?.uid === uid).name;

/** `fields` needs `storeId`, `assigneeUid` and `assignedBy`. */
export const addTask = (db, fields) => {
  const { orgId, chainId, chainName, name } = getRecord(db.stores, fields.storeId);
  return addRecord(db.tasks, {
    orgId,
    chainId,
    chainName,
    storeName: name,
    title: 'Spring window display',
    description: '',
    type: 'display',
    dueDate: '2099-03-31',
    proofRequired: false,
    status: 'new',
    rejectReason: null,
    needsReassignment: false,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    events: [],
    ...fields,
  });
};

const getAllowedTransitions = (task, { uid, role }) => {
  const isAssignee = task.assigneeUid === uid;
  const isAssigner = task.assignedBy === uid;
  const addCancellation = (isAllowed, statuses) => [
    ...(isAllowed ? statuses : []),
    ...(isAssigner ? ['cancelled'] : []),
  ];
  return {
    new: addCancellation(isAssignee, ['in_progress']),
    in_progress: addCancellation(isAssignee, ['submitted']),
    submitted: addCancellation(isAssigner || role === 'manager', ['approved', 'rejected']),
    rejected: addCancellation(isAssignee, ['in_progress']),
  };
};

const presentListItem = ({ db, user: { membership } }, { events, ...task }) => {
  const isOpen = !DONE_STATUSES.includes(task.status);
  const canEdit = isOpen && (membership.role === 'manager' || task.assignedBy === membership.uid);
  return {
    ...task,
    assigneeName: getName(db, task.assigneeUid),
    assignerName: getName(db, task.assignedBy),
    isOverdue: isOpen && task.dueDate < getTimestamp().slice(0, 10),
    allowedTransitions: getAllowedTransitions(task, membership),
    canEdit,
    canReassign: canEdit || (isOpen && membership.role === 'chain_coordinator'),
  };
};

const presentDetail = (call, task) => ({ ...presentListItem(call, task), events: task.events });

const GROUP_PREDICATES = {
  open: task => !DONE_STATUSES.includes(task.status),
  overdue: task => task.isOverdue,
  to_review: task => task.allowedTransitions[task.status]?.includes('approved'),
  done: task => DONE_STATUSES.includes(task.status),
};

const findTasks = (call, { status, assigneeUid, storeId }) =>
  call.db.tasks
    .map(task => presentListItem(call, task))
    .filter(task => !status || status === task.status || GROUP_PREDICATES[status]?.(task))
    .filter(task => !assigneeUid || task.assigneeUid === assigneeUid)
    .filter(task => !storeId || task.storeId === storeId)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));

export const countTasks = call => {
  const countGroup = status => findTasks(call, { ...call.query, status }).length;
  return {
    openCount: countGroup('open'),
    overdueCount: countGroup('overdue'),
    toReviewCount: countGroup('to_review'),
  };
};

const createTasks = call => {
  const { db, user, body } = call;
  const { storeIds = [], chainId, assigneeUid, ...fields } = body;
  const tasks = db.stores
    .filter(store => store.chainId === chainId || storeIds.includes(store.id))
    .map(store => {
      const employee = db.users.find(({ membership }) => membership?.storeIds.includes(store.id));
      if (!assigneeUid && !employee) {
        const params = { field: 'assigneeUid', store: store.name };
        throw new FakeApiError(422, 'store_has_no_staff', params);
      }
      return addTask(db, {
        ...fields,
        storeId: store.id,
        assigneeUid: assigneeUid ?? employee.membership.uid,
        assignedBy: user.membership.uid,
      });
    });
  return { items: tasks.map(task => presentListItem(call, task)) };
};

const changeTaskStatus = call => {
  const { db, user, path, body } = call;
  const { eventId, status, expectedStatus, reason = null, note = null, attachmentIds = [] } = body;
  const task = getRecord(db.tasks, path.id);
  if (task.events.some(({ id }) => id === eventId)) return presentDetail(call, task);
  if (expectedStatus !== task.status) throw new FakeApiError(409, 'task_status_conflict');

  task.events.push({
    id: eventId,
    status,
    reason,
    note,
    actorUid: user.membership.uid,
    actorName: user.name,
    attachments: claimAttachments(db, attachmentIds, task.id),
    createdAt: getTimestamp(),
  });
  const rejectReason = status === 'submitted' ? null : (reason ?? task.rejectReason);
  Object.assign(task, { status, rejectReason, updatedAt: getTimestamp() });
  return presentDetail(call, task);
};

export const taskHandlers = {
  listTasks: call => buildPage(findTasks(call, call.query), call.query),
  countTasks,
  createTasks,
  getTask: call => presentDetail(call, getRecord(call.db.tasks, call.path.id)),
  updateTask: call =>
    presentDetail(call, Object.assign(getRecord(call.db.tasks, call.path.id), call.body)),
  changeTaskStatus,
};
