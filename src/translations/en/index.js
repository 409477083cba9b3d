import account from './account.json';
import activity from './activity.json';
import approvals from './approvals.json';
import attachments from './attachments.json';
import attendance from './attendance.json';
import comments from './comments.json';
import common from './common.json';
import notifications from './notifications.json';
import projects from './projects.json';
import staff from './staff.json';
import tasks from './tasks.json';
import templates from './templates.json';
import workbench from './workbench.json';

export default [
  account,
  activity,
  approvals,
  attachments,
  attendance,
  comments,
  common,
  notifications,
  projects,
  staff,
  tasks,
  templates,
  workbench,
];
