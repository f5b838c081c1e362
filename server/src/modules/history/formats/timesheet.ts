import { formatQuantity } from '@consorta/domain/numberFormat';
import { sumHours } from '@consorta/domain/timesheetRules';
import { z } from 'zod';
import { formatCalendarDate } from '../../../calendar';
import {
  APPROVAL_ACTIONS,
  createStatusField,
  getReturnComment,
  getWorkPackageName,
  type EventFormat,
} from './eventFormat';

const valuesSchema = z.object({
  entries: z.array(z.object({ date: z.string(), wpId: z.string(), hours: z.string() })).default([]),
  isImported: z.boolean().optional(),
});

export const timesheetFormat: EventFormat = {
  actions: {
    ...APPROVAL_ACTIONS,
    created: { kind: 'created', title: 'Hours entered' },
    updated: { kind: 'changed', title: 'Hours changed' },
  },
  getComment: (newValues, action) =>
    valuesSchema.parse(newValues).isImported
      ? 'Imported from a file.'
      : getReturnComment(newValues, action),
  isSortedByKey: true,
  listFields(values, context) {
    const { entries } = valuesSchema.parse(values);
    const total = entries.length > 0 ? `${formatQuantity(sumHours(entries))} h` : null;
    return [
      createStatusField(values),
      // The empty key sorts the total before the days.
      { key: '', label: 'Total', value: total },
      ...entries.map(({ date, wpId, hours }) => {
        const name = getWorkPackageName(context, wpId);
        return {
          key: `${date}/${name}/${wpId}`,
          label: `${formatCalendarDate(date, 'EEE d MMM')} · ${name}`,
          value: `${formatQuantity(hours)} h`,
        };
      }),
    ];
  },
};
