import { addTask } from './fakeApi/handlers/tasks';
import { addMember } from './fakeApi/handlers/team';
import { pressLabel, pressText, renderApp } from './renderApp';
import { createWorkspace } from './workspace';

/**
 * A workspace with a manager and an employee of Store 12, one of whom is signed in as `role`.
 * `addStoreTask(fields)` adds a task from the manager to the employee.
 */
export const createTaskWorkspace = async (role = 'manager') => {
  const workspace = await createWorkspace({ role });
  const { db, user, chain, store } = workspace;
  const getUid = (name, memberRole, scope) =>
    (role === memberRole ? user : addMember(db, { name, role: memberRole, ...scope })).membership
      .uid;
  const managerUid = getUid('Tom Whitfield', 'manager');
  const employeeUid = getUid('Sam Ellis', 'store_employee', {
    chainId: chain.id,
    storeIds: [store.id],
  });
  const addStoreTask = fields =>
    addTask(db, { storeId: store.id, assigneeUid: employeeUid, assignedBy: managerUid, ...fields });
  return { ...workspace, managerUid, employeeUid, addStoreTask };
};

export const openTasksTab = async workspace => {
  await renderApp(workspace);
  await pressLabel('Tasks');
};

/** Opens a task with `fields` as `role`. Resolves to the workspace, with the stored `task`. */
export const openTask = async (role, fields) => {
  const workspace = await createTaskWorkspace(role);
  const task = workspace.addStoreTask(fields);
  await openTasksTab(workspace);
  await pressText(task.title);
  return { ...workspace, task };
};
