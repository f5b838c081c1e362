import type { DateRange } from '@consorta/domain/dateRange';
import { validateUseEnd, validateUseStart } from '@consorta/domain/equipmentCost';
import { formatDateRange, getProjectMonth } from '../../calendar';
import type { RequestContext } from '../../http/context';
import { NotFoundError, RuleError } from '../../http/errors';
import { assertPeriodOpen } from '../periodLock/service';
import { findProjectCalendar } from '../projects/queries';
import { hasWorkPackage } from './queries';
import type { CostItemValues } from './schemas';

export function assertValidDepreciation({ category, date, depreciation }: CostItemValues): void {
  if (!depreciation) {
    return;
  }
  if (category !== 'equipment') {
    throw new RuleError('INVALID_INPUT', 'Only equipment is depreciated.', 'category');
  }
  const { startDate, endDate } = depreciation;
  const startMessage = validateUseStart(startDate, date);
  if (startMessage) {
    throw new RuleError('INVALID_INPUT', startMessage, 'depreciation.startDate');
  }
  const endMessage = endDate && validateUseEnd(endDate, startDate);
  if (endMessage) {
    throw new RuleError('INVALID_INPUT', endMessage, 'depreciation.endDate');
  }
}

export async function requireProjectDates(
  { database }: RequestContext,
  projectId: string,
): Promise<DateRange> {
  const project = await findProjectCalendar(database, projectId);
  if (!project) {
    throw new NotFoundError('project');
  }
  const { endDate } = getProjectMonth(project.startDate, project.durationMonths);
  return { startDate: project.startDate, endDate };
}

export async function assertValidInProject(
  context: RequestContext,
  projectId: string,
  values: CostItemValues,
): Promise<void> {
  const { date, workPackageId } = values;
  assertValidDepreciation(values);
  const { startDate, endDate } = await requireProjectDates(context, projectId);
  if (date < startDate || date > endDate) {
    const range = formatDateRange({ startDate, endDate });
    throw new RuleError('DATE_OUTSIDE_PROJECT', `Choose a date in the project: ${range}.`, 'date');
  }
  await assertPeriodOpen(context, projectId, date);
  if (workPackageId && !(await hasWorkPackage(context.database, projectId, workPackageId))) {
    throw new RuleError('INVALID_INPUT', 'Choose a work package of this project.', 'workPackageId');
  }
}
