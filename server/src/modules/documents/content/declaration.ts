import { intersectRanges, type DateRange } from '@consorta/domain/dateRange';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { sumHours } from '@consorta/domain/timesheetRules';
import { convertHoursToDays } from '@consorta/domain/workingTime';
import {
  formatCalendarDate,
  formatCalendarMonth,
  formatDateRange,
  getYear,
  listProjectMonths,
  type ProjectMonth,
} from '../../../calendar';
import type { PersonnelRecord } from '../../personnel/records';
import type { ReportingPeriod } from '../../projects/schemas';
import type { WorkPackage } from '../../workPackages/schemas';
import type { DeclaredMonth, DocumentProject } from '../queries';
import { formatTimestamp } from '../rendering/formats';
import {
  appendTotalRows,
  defineColumn,
  type DocumentContent,
  type Row,
  type Table,
} from '../rendering/model';
import { listProjectFacts } from './facts';

/** What all declarations of one organisation in one project share. */
export interface DeclarationSource {
  project: DocumentProject;
  periods: ReportingPeriod[];
  workPackages: WorkPackage[];
  orgLegalName: string;
  now: Date;
}

export interface Declaration extends DeclarationSource {
  /** It has no pay: supervisors read declarations too. */
  person: Pick<PersonnelRecord, 'displayName' | 'workingTime'>;
  /** Within one calendar year. */
  range: DateRange;
  /** With the entries in `range` only. */
  months: DeclaredMonth[];
}

type Entries = DeclaredMonth['entries'];

const MONTH_COLUMNS = [
  defineColumn('Month', 'text', 20),
  defineColumn('Hours', 'quantity'),
  defineColumn('Days', 'quantity', 9),
  defineColumn('Hours by work package', 'text', 24),
  defineColumn('Signed by', 'text', 26),
  defineColumn('Approved by', 'text', 26),
];

const WORK_PACKAGE_COLUMNS = [
  defineColumn('Work package', 'text', 70),
  defineColumn('Hours', 'quantity'),
  defineColumn('Days', 'quantity'),
];

function calculateHoursAndDays({ person }: Declaration, entries: Entries): string[] {
  return [sumHours(entries).toFixed(2), convertHoursToDays(person.workingTime, entries).toFixed(2)];
}

function groupByWorkPackage({ workPackages }: Declaration, entries: Entries) {
  return workPackages
    .map((workPackage) => ({
      ...workPackage,
      entries: entries.filter(({ wpId }) => wpId === workPackage.id),
    }))
    .filter((group) => group.entries.length > 0);
}

/** In hours, which are exact: rounded days would not always add up to the month's. */
function describeWorkPackageHours(declaration: Declaration, entries: Entries): string {
  return groupByWorkPackage(declaration, entries)
    .map((group) => `WP${group.number}:\u00a0${formatQuantity(sumHours(group.entries))}`)
    .join(', ');
}

function describeSignatures(displayName: string, month: DeclaredMonth): string[] {
  const { status, submittedAt, reviewedAt, reviewerName, isSelfApproved } = month;
  const isSigned = status === 'submitted' || status === 'approved';
  const approverName = isSelfApproved ? `${displayName} (sole approver)` : reviewerName;
  return [
    isSigned && submittedAt ? `${displayName}\n${formatTimestamp(submittedAt)}` : 'Not signed',
    status === 'approved' && reviewedAt
      ? `${approverName}\n${formatTimestamp(reviewedAt)}`
      : 'Not approved',
  ];
}

function formatMonthLabel(range: DateRange, { startDate }: ProjectMonth): string {
  return startDate.endsWith('-01')
    ? formatCalendarMonth(startDate)
    : [range.startDate, range.endDate]
        .map((date) => formatCalendarDate(date, 'd MMM'))
        .join(' to ');
}

function buildMonthRows(declaration: Declaration): Row[] {
  const { project, person, months } = declaration;
  return listProjectMonths(project.startDate, project.durationMonths).flatMap(
    (projectMonth): Row[] => {
      const range = intersectRanges(projectMonth, declaration.range);
      if (!range) {
        return [];
      }
      const label = formatMonthLabel(range, projectMonth);
      const month = months.find(({ startDate }) => startDate === projectMonth.startDate);
      if (!month) {
        return [{ cells: [label, '0', '0'], style: 'note' }];
      }
      const cells = [
        label,
        ...calculateHoursAndDays(declaration, month.entries),
        describeWorkPackageHours(declaration, month.entries),
        ...describeSignatures(person.displayName, month),
      ];
      return [{ cells }];
    },
  );
}

function buildTables(declaration: Declaration): Table[] {
  const { months } = declaration;
  const entries = months.flatMap((month) => month.entries);
  const approvedEntries = months.flatMap((month) =>
    month.status === 'approved' ? month.entries : [],
  );
  const totalCells = ['Total', ...calculateHoursAndDays(declaration, entries)];
  const approvedCells = [
    'of which approved',
    ...calculateHoursAndDays(declaration, approvedEntries),
  ];
  const workPackageRows = groupByWorkPackage(declaration, entries).map((group) => ({
    cells: [
      `WP${group.number} ${group.title}`,
      ...calculateHoursAndDays(declaration, group.entries),
    ],
  }));
  return [
    {
      title: 'Days worked on the project',
      sheetName: 'Months',
      note: 'Each month is signed electronically by the person and an approver (grant agreement, Article 20). Days are hours divided by the length of the person’s working day. Only approved months are claimed.',
      columns: MONTH_COLUMNS,
      rows: [
        ...appendTotalRows(MONTH_COLUMNS, buildMonthRows(declaration), totalCells),
        { cells: approvedCells, style: 'note' },
      ],
    },
    {
      title: 'Work packages',
      sheetName: 'Work packages',
      columns: WORK_PACKAGE_COLUMNS,
      rows: appendTotalRows(WORK_PACKAGE_COLUMNS, workPackageRows, totalCells),
    },
  ];
}

export function buildDeclarationContent(declaration: Declaration): DocumentContent {
  const { project, periods, person, range } = declaration;
  const year = getYear(range.startDate);
  const openPeriod = periods.find(
    (period) => period.status !== 'submitted' && intersectRanges(period, range),
  );
  return {
    title: `Time declaration ${year}`,
    subject: `${project.acronym} · ${person.displayName}`,
    status: openPeriod ? 'draft' : 'submitted',
    statusText: openPeriod
      ? `Period ${openPeriod.index} has not been submitted, so its hours can still change.`
      : 'These months belong to submitted periods, so their hours and signatures are locked.',
    facts: [
      ...listProjectFacts(project),
      ['Organisation', declaration.orgLegalName],
      ['Person', person.displayName],
      ['Dates', formatDateRange(range)],
    ],
    tables: buildTables(declaration),
    createdAt: declaration.now,
  };
}
