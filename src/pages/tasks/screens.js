import { ROUTES } from '../../navigation/routes';
import { EditTaskPage } from './EditTaskPage';
import { NewTaskPage } from './NewTaskPage';
import { ReassignTaskPage } from './ReassignTaskPage';
import { RejectTaskPage } from './RejectTaskPage';
import { SubmitProofPage } from './SubmitProofPage';
import { TaskPage } from './TaskPage';
import { TasksPage } from './TasksPage';

export const TASK_SCREENS = [
  { name: ROUTES.TASK, component: TaskPage },
  { name: ROUTES.STORE_TASKS, component: TasksPage },
  { name: ROUTES.NEW_TASK, component: NewTaskPage, isForm: true },
  { name: ROUTES.EDIT_TASK, component: EditTaskPage, isForm: true },
  { name: ROUTES.REASSIGN_TASK, component: ReassignTaskPage, isForm: true },
  { name: ROUTES.SUBMIT_PROOF, component: SubmitProofPage, isForm: true },
  { name: ROUTES.REJECT_TASK, component: RejectTaskPage, isForm: true },
];
