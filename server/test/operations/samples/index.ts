import type { Samples } from '../sample';
import { ACCOUNT_SAMPLES } from './accounts';
import { COST_SAMPLES } from './costs';
import { DOCUMENT_SAMPLES } from './documents';
import { FILE_SAMPLES } from './files';
import { PROJECT_SAMPLES } from './projects';
import { REPORT_SAMPLES } from './reports';
import { SUPPORT_SAMPLES } from './support';
import { TIMESHEET_SAMPLES } from './timesheets';
import { TRIP_SAMPLES } from './trips';

export const SAMPLES: Samples = {
  ...ACCOUNT_SAMPLES,
  ...COST_SAMPLES,
  ...DOCUMENT_SAMPLES,
  ...FILE_SAMPLES,
  ...PROJECT_SAMPLES,
  ...REPORT_SAMPLES,
  ...SUPPORT_SAMPLES,
  ...TIMESHEET_SAMPLES,
  ...TRIP_SAMPLES,
};
