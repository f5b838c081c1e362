import {
  containsDate,
  getYearRange,
  intersectRanges,
  listYears,
  type DateRange,
} from '@consorta/domain/dateRange';
import { getDeclarationName } from '@consorta/domain/documentRules';
import { getProjectMonth } from '../../calendar';
import type { RequestContext } from '../../http/context';
import { RuleError } from '../../http/errors';
import type { Download } from '../../http/streamRoute';
import { selectOrganisation } from '../organisations/queries';
import type { PartnerKey } from '../partners/schemas';
import { loadPersonnelRecord, selectPersonnelRecords } from '../personnel/records';
import { selectPeriods } from '../projects/queries';
import { requireReader } from '../timesheets/service';
import { selectWorkPackages } from '../workPackages/queries';
import {
  buildDeclarationContent,
  type Declaration,
  type DeclarationSource,
} from './content/declaration';
import { selectDeclaredMonths, selectProject, type DeclaredMonth } from './queries';
import { renderDownload } from './rendering/download';
import type { DeclarationParams } from './schemas';

async function loadSource(
  { database, now }: RequestContext,
  { projectId, orgId }: PartnerKey,
): Promise<DeclarationSource> {
  return {
    project: await selectProject(database, projectId),
    periods: await selectPeriods(database, [projectId]),
    workPackages: await selectWorkPackages(database, projectId),
    orgLegalName: (await selectOrganisation(database, orgId)).legalName,
    now,
  };
}

/** For those who may read the person's timesheets. */
export async function exportDeclaration(
  context: RequestContext,
  { projectId, userId, year }: DeclarationParams,
): Promise<Download> {
  const viewer = await requireReader(context, { projectId, userId });
  const person = await loadPersonnelRecord(context.database, { orgId: viewer.orgId, userId });
  const source = await loadSource(context, viewer);
  const { acronym, startDate, durationMonths } = source.project;
  const { endDate } = getProjectMonth(startDate, durationMonths);
  const range = intersectRanges({ startDate, endDate }, getYearRange(year));
  if (!range) {
    throw new RuleError('YEAR_OUTSIDE_PROJECT', `The project does not run in ${year}.`);
  }
  const months = await selectDeclaredMonths(context.database, viewer, range, userId);
  const content = buildDeclarationContent({ ...source, person, range, months });
  return renderDownload(content, getDeclarationName(acronym, year, person.displayName), 'pdf');
}

function narrowMonths(months: readonly DeclaredMonth[], range: DateRange): DeclaredMonth[] {
  return months
    .map((month) => ({
      ...month,
      entries: month.entries.filter(({ date }) => containsDate(range, date)),
    }))
    .filter((month) => month.entries.length > 0);
}

/** One per person and calendar year with hours in `period`, in the partner's organisation. */
export async function loadPeriodDeclarations(
  context: RequestContext,
  partner: PartnerKey,
  period: DateRange,
): Promise<Declaration[]> {
  const source = await loadSource(context, partner);
  const periodMonths = await selectDeclaredMonths(context.database, partner, period);
  const userIds = [...new Set(periodMonths.map((month) => month.userId))];
  const people = await selectPersonnelRecords(context.database, partner.orgId, userIds);
  const ranges = listYears(period).flatMap(
    (year) => intersectRanges(period, getYearRange(year)) ?? [],
  );
  return people
    .toSorted((first, second) => first.displayName.localeCompare(second.displayName, 'en'))
    .flatMap((person) => {
      const ownMonths = periodMonths.filter((month) => month.userId === person.userId);
      return ranges.map((range) => ({
        ...source,
        person,
        range,
        months: narrowMonths(ownMonths, range),
      }));
    })
    .filter((declaration) => declaration.months.length > 0);
}
