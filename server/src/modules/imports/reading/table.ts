import type { Field } from './columns';
import type { Header } from './header';
import { getCellText, type Cell, type SheetRow } from './sheet';

export interface RowNote {
  rowNumbers: number[];
  /** The header as the file spells it. Null when the note is about the whole row. */
  column: string | null;
  message: string;
}

/** Collects messages about rows. Rows that have the same message share one note. */
export class RowNotes {
  private readonly notes = new Map<string, RowNote>();

  addNote(rowNumbers: readonly number[], column: string | null, message: string): void {
    const key = `${column}\n${message}`;
    const note = this.notes.get(key) ?? { rowNumbers: [], column, message };
    note.rowNumbers.push(...rowNumbers);
    this.notes.set(key, note);
  }

  /** In the order of the file. */
  listNotes(): RowNote[] {
    return [...this.notes.values()]
      .map((note) => ({ ...note, rowNumbers: note.rowNumbers.toSorted((a, b) => a - b) }))
      .toSorted((first, second) => (first.rowNumbers[0] ?? 0) - (second.rowNumbers[0] ?? 0));
  }
}

/** The data rows of a file, read by field, with the problems found in them so far. */
export class Table {
  readonly rows: SheetRow[] = [];
  readonly problems = new RowNotes();
  readonly skippedRows = new RowNotes();

  constructor(private readonly header: Header) {}

  findColumnIndex(field: Field): number | undefined {
    return this.header.matches.find((match) => match.field === field)?.columnIndexes[0];
  }

  /** Empty when the file has no column for `field`. */
  getCell(row: SheetRow, field: Field): Cell {
    return row.cells[this.findColumnIndex(field) ?? -1] ?? '';
  }

  listCells(field: Field): Cell[] {
    return this.rows.map((row) => this.getCell(row, field));
  }

  /** The header of the first of `fields` that has a column. */
  findColumnTitle(...fields: Field[]): string | null {
    const titles = fields.map((field) => getCellText(this.getCell(this.header.row, field)));
    return titles.find((title) => title !== '') ?? null;
  }

  listColumnTitles(): string[] {
    const indexes = this.header.matches.flatMap((match) => match.columnIndexes);
    return this.header.row.cells.filter((_cell, index) => indexes.includes(index)).map(getCellText);
  }

  /** Returns undefined, so that a cell's reader can return it in place of the value. */
  reportProblem(row: SheetRow, fields: Field | readonly Field[], message: string): undefined {
    this.problems.addNote([row.rowNumber], this.findColumnTitle(...[fields].flat()), message);
    return undefined;
  }

  skipRow(row: SheetRow, reason: string): void {
    this.skippedRows.addNote([row.rowNumber], null, reason);
  }
}
