import { PERSON_FIELDS, type Field } from './columns';
import { getEncodingAdvice } from './encoding';
import { getCellText, isFilled, normaliseText, quoteCell, type SheetRow } from './sheet';
import type { Table } from './table';

export interface Person {
  userId: string;
  displayName: string;
  email: string;
}

/** Also within "Name <address>", and after the apostrophe that keeps a cell from being a formula. */
const EMAIL_PATTERN = /(?:^'?|[\s<(:])([^\s<>():]+@[^\s<>()]+)/;

/** The same for "Jonas Weber", "WEBER, Jonas" and "Jónas Weber". */
function getNameKey(name: string): string {
  return [...new Set(normaliseText(name).split(' '))].toSorted().join(' ');
}

export function hasPersonColumn(table: Table): boolean {
  return table.findColumnTitle(...PERSON_FIELDS) !== null;
}

/**
 * Returns a reader for the person of a row. An email address decides where the row has one.
 * `describeUnknown` makes the message for a quoted name or address that is not among `people`.
 */
export function createPersonReader(
  table: Table,
  people: readonly Person[],
  describeUnknown: (quotedText: string) => string,
): (row: SheetRow) => Person | undefined {
  const peopleByEmail = new Map(people.map((person) => [person.email.toLowerCase(), person]));
  const namedPeople = people.map((person) => ({ person, key: getNameKey(person.displayName) }));

  function readByName(row: SheetRow, name: string, fields: readonly Field[]) {
    const nameKey = getNameKey(name);
    const [match, otherMatch] = namedPeople.filter(({ key }) => key !== '' && key === nameKey);
    if (otherMatch) {
      const message = `Several people are called ${quoteCell(name)}. Give the email address instead.`;
      return table.reportProblem(row, fields, message);
    }
    if (match) {
      return match.person;
    }
    return table.reportProblem(
      row,
      fields,
      describeUnknown(quoteCell(name)) + getEncodingAdvice(name),
    );
  }

  return (row) => {
    const fields = PERSON_FIELDS.filter((field) => isFilled(table.getCell(row, field)));
    if (fields.length === 0) {
      return table.reportProblem(row, PERSON_FIELDS, 'Enter a name or an email address.');
    }
    const text = fields.map((field) => getCellText(table.getCell(row, field))).join(' ');
    const email = EMAIL_PATTERN.exec(text)?.[1];
    if (email === undefined) {
      return readByName(row, text, fields);
    }
    return (
      peopleByEmail.get(email.toLowerCase()) ??
      table.reportProblem(row, fields, describeUnknown(quoteCell(email)))
    );
  };
}
