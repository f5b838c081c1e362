import type { Handler } from '../handler';
import { accountHandlers } from './accounts';
import { attachmentHandlers } from './attachments';
import { documentHandlers } from './documents';
import { notificationHandlers } from './notifications';
import { peopleHandlers } from './people';
import { personnelHandlers } from './personnel';
import { planHandlers } from './plan';
import { projectHandlers } from './projects';
import { reportHandlers } from './reports';
import { supportHandlers } from './support';
import { taskHandlers } from './tasks';
import { timesheetHandlers } from './timesheets';
import { tripHandlers } from './trips';

export const handlers: Handler[] = [
  ...accountHandlers,
  ...attachmentHandlers,
  ...documentHandlers,
  ...notificationHandlers,
  ...peopleHandlers,
  ...personnelHandlers,
  ...planHandlers,
  ...projectHandlers,
  ...reportHandlers,
  ...supportHandlers,
  ...taskHandlers,
  ...timesheetHandlers,
  ...tripHandlers,
];
