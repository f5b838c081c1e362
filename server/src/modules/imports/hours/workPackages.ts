import type { WorkPackage } from '../../workPackages/schemas';
import { getEncodingAdvice } from '../reading/encoding';
import {
  getCellText,
  isFilled,
  normaliseText,
  quoteCell,
  type Cell,
  type SheetRow,
} from '../reading/sheet';
import type { Table } from '../reading/table';

/** Time trackers have no work package column, so people put it in one of the others. */
export const WORK_PACKAGE_FIELDS = ['workPackage', 'task', 'tags', 'project'] as const;

export interface TargetProject {
  acronym: string;
  workPackages: readonly WorkPackage[];
}

const NUMBER_PATTERN = /\b(?:wp|work ?package) ?(\d+)\b/g;

/** "WP2", "wp 02", "WP2 Grid models" or "Grid models". */
function matchWorkPackages(
  text: string,
  { workPackages }: TargetProject,
): (WorkPackage | undefined)[] {
  const numbers = [...text.matchAll(NUMBER_PATTERN)].map(([, number]) => Number(number));
  return numbers.length > 0
    ? numbers.map((number) => workPackages.find((item) => item.number === number))
    : workPackages.filter(({ title }) => text !== '' && normaliseText(title) === text);
}

/** True when a tracker's project is neither this one, by its acronym, nor a work package of it. */
export function isOtherProject(cell: Cell, project: TargetProject): boolean {
  const text = normaliseText(cell);
  const namesProject = ` ${text} `.includes(` ${normaliseText(project.acronym)} `);
  // "HEATLOOP WP2" is another project's work package, so the number must come first.
  const namesWorkPackage =
    text.search(NUMBER_PATTERN) <= 0 && matchWorkPackages(text, project).length > 0;
  return text !== '' && !namesProject && !namesWorkPackage;
}

export function readWorkPackage(table: Table, row: SheetRow, project: TargetProject) {
  const ownCell = table.getCell(row, 'workPackage');
  const fields = isFilled(ownCell)
    ? (['workPackage'] as const)
    : WORK_PACKAGE_FIELDS.filter((field) => isFilled(table.getCell(row, field)));
  if (fields.length === 0) {
    return table.reportProblem(row, WORK_PACKAGE_FIELDS, 'Enter a work package, such as WP1.');
  }
  const cells = fields.map((field) => table.getCell(row, field));
  // Only the work package column can hold a number alone.
  const [, number] = /^(\d+)([.,]0+)?$/.exec(getCellText(ownCell)) ?? [];
  const texts = number ? [`wp${number}`] : cells.map(normaliseText);
  const matches = [...new Set(texts.flatMap((text) => matchWorkPackages(text, project)))];

  const sourceText = cells.map(getCellText).join(', ');
  const quotedText = quoteCell(sourceText);
  if (matches.length > 1) {
    const message = `${quotedText} names more than one work package. Use one row for each.`;
    return table.reportProblem(row, fields, message);
  }
  const message = `${quotedText} is not a work package of ${project.acronym}. Write its number, such as WP1.`;
  return matches[0] ?? table.reportProblem(row, fields, message + getEncodingAdvice(sourceText));
}
