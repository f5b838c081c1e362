import { createEntries } from '../../factories/timesheets';
import { APPROVERS, PROJECT_APPROVERS } from '../actors';
import type { Samples } from '../sample';

export const TIMESHEET_SAMPLES: Samples = {
  getTimesheetOverview: { allowedActors: PROJECT_APPROVERS },
  // Another organisation's approver receives the person's months at that organisation: none.
  listTimesheets: { allowedActors: ['staff', ...PROJECT_APPROVERS] },
  getTimesheet: { allowedActors: ['staff', ...APPROVERS] },
  saveTimesheet: {
    allowedActors: ['staff'],
    createRequest: ({ workPackage, draftTimesheet: { version } }) => ({
      body: { entries: createEntries(workPackage, '2026-03-09', 8), version },
    }),
  },
  deleteTimesheet: {
    allowedActors: ['staff'],
    createRequest: ({ draftTimesheet: { version } }) => ({ query: { version } }),
  },
  submitTimesheet: {
    allowedActors: ['staff'],
    createRequest: ({ draftTimesheet: { version } }) => ({ body: { version } }),
  },
  approveTimesheet: {
    allowedActors: APPROVERS,
    createRequest: ({ submittedTimesheet: { monthKey, version } }) => ({
      params: { month: monthKey },
      body: { version },
    }),
  },
  approveTimesheets: {
    allowedActors: APPROVERS,
    createRequest: ({ submittedTimesheet: { userId, monthKey, version } }) => ({
      body: { items: [{ userId, month: monthKey, version }] },
    }),
  },
  returnTimesheet: {
    allowedActors: APPROVERS,
    createRequest: ({ submittedTimesheet: { monthKey, version } }) => ({
      params: { month: monthKey },
      body: { version, comment: 'Check the first week.' },
    }),
  },
};
