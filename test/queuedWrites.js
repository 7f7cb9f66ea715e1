// One example of each kind of queued write. `label` tells writes apart on the server.

import { randomUUID } from 'node:crypto';

import { enqueueWriteWithFiles } from '../src/actions/attachmentActions';
import { enqueueWrite } from '../src/actions/writeQueueActions';
import { addDirectConversation } from './fakeApi/handlers/messages';
import { addPlan } from './fakeApi/handlers/plans';
import { addTask } from './fakeApi/handlers/tasks';

export const createPhoto = (platform, sizeBytes = 1000) => ({
  id: randomUUID(),
  ...platform.files.createFile({ name: 'shelf.jpg', mime: 'image/jpeg', sizeBytes }),
});

const addOwnTask = ({ db, store, user }, fields) =>
  addTask(db, {
    storeId: store.id,
    assigneeUid: user.membership.uid,
    assignedBy: user.membership.uid,
    ...fields,
  });

const salesEntry = {
  operationId: 'addEntry',
  enqueue: ({ db, store }, label) => {
    const plan = db.plans[0] ?? addPlan(db);
    const payload = { planId: plan.id, storeId: store.id, date: plan.startDate, value: label };
    return enqueueWrite({ kind: 'salesEntry', payload });
  },
  getStoredLabels: ({ db }) => db.entries.map(({ value }) => value),
};

const buildMessageExample = getFiles => ({
  operationId: 'sendMessage',
  enqueue: ({ db, user, platform }, label) => {
    const { id } = db.conversations[0] ?? addDirectConversation(db, user, user);
    const payload = { conversationId: id, text: `${label}` };
    return enqueueWriteWithFiles({ kind: 'message', payload }, getFiles(platform));
  },
  getStoredLabels: ({ db }) => db.messages.map(({ text }) => Number(text)),
});

const buildStatusExample = (expectedStatus, status, getFiles) => ({
  operationId: 'changeTaskStatus',
  enqueue: (workspace, label) => {
    const task = addOwnTask(workspace, { status: expectedStatus });
    const payload = { taskId: task.id, expectedStatus, status, note: `${label}` };
    return enqueueWriteWithFiles({ kind: 'taskStatus', payload }, getFiles(workspace.platform));
  },
  getStoredLabels: ({ db }) =>
    db.tasks.flatMap(({ events }) => events.map(({ note }) => Number(note))),
});

const getNoFiles = () => [];
const getOnePhoto = platform => [createPhoto(platform)];

export const WRITE_EXAMPLES = {
  'sales entry': salesEntry,
  message: buildMessageExample(getNoFiles),
  'message with a file': buildMessageExample(getOnePhoto),
  'status change': buildStatusExample('new', 'in_progress', getNoFiles),
  proof: buildStatusExample('in_progress', 'submitted', getOnePhoto),
};
