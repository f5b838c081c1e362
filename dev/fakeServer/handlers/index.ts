import type { Handler } from '../handler';
import { accountHandlers } from './accounts';
import { attachmentHandlers } from './attachments';
import { costItemHandlers } from './costItems';
import { documentHandlers } from './documents';
import { notificationHandlers } from './notifications';
import { peopleHandlers } from './people';
import { personnelRecordHandlers } from './personnelRecords';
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
  ...costItemHandlers,
  ...documentHandlers,
  ...notificationHandlers,
  ...peopleHandlers,
  ...personnelRecordHandlers,
  ...planHandlers,
  ...projectHandlers,
  ...reportHandlers,
  ...supportHandlers,
  ...taskHandlers,
  ...timesheetHandlers,
  ...tripHandlers,
];
