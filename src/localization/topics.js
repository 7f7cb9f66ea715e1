import attachments from './strings/attachments.json';
import chains from './strings/chains.json';
import common from './strings/common.json';
import imports from './strings/imports.json';
import dashboard from './strings/dashboard.json';
import messages from './strings/messages.json';
import plans from './strings/plans.json';
import profile from './strings/profile.json';
import sales from './strings/sales.json';
import signIn from './strings/signIn.json';
import statistics from './strings/statistics.json';
import sync from './strings/sync.json';
import tasks from './strings/tasks.json';
import team from './strings/team.json';

/**
 * Each topic holds `{en, es}`. A string's key is `topic.name`, except that every topic's
 * `errors` are merged into `errors.<code>`.
 */
export const TOPICS = {
  attachments,
  chains,
  common,
  imports,
  dashboard,
  messages,
  plans,
  profile,
  sales,
  signIn,
  statistics,
  sync,
  tasks,
  team,
};
