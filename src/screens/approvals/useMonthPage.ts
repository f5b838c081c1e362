import { useState } from 'react';
import type { Schema } from '../../lib/apiContract';
import { formatMonthRange } from '../../lib/calendar';
import { countStartedMonths } from '../../lib/projectProgress';

// Six 44-point cells fit on a 320-point screen.
const PAGE_SIZE = 6;

/** Pages through the project's months, starting with the page that ends in the current month. */
export function useMonthPage(project: Schema<'Project'>) {
  const [requestedEndMonth, setRequestedEndMonth] = useState(() => countStartedMonths(project));
  const endMonth = Math.min(Math.max(requestedEndMonth, PAGE_SIZE), project.durationMonths);
  const months = project.months.slice(Math.max(endMonth - PAGE_SIZE, 0), endMonth);

  return {
    months,
    label: formatMonthRange({
      startDate: months[0]?.startDate ?? project.startDate,
      endDate: months.at(-1)?.endDate ?? project.endDate,
    }),
    showPrevious:
      endMonth > PAGE_SIZE ? () => setRequestedEndMonth(endMonth - PAGE_SIZE) : undefined,
    showNext:
      endMonth < project.durationMonths
        ? () => setRequestedEndMonth(endMonth + PAGE_SIZE)
        : undefined,
  };
}
