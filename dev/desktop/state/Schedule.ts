import { randomUUID } from 'node:crypto';
import type { RowContent, ScheduleRow } from './scheduleRows';

// Above zero, so that the revision after a restart is lower.
const INITIAL_REVISION = 17;

export class Schedule {
  rows: ScheduleRow[];
  revision = INITIAL_REVISION;

  constructor(
    contents: RowContent[],
    private readonly onChange: () => void,
  ) {
    this.rows = contents.map((content) => ({ ...content, id: randomUUID() }));
  }

  findRow(id: string): ScheduleRow | undefined {
    return this.rows.find((row) => row.id === id);
  }

  add(content: RowContent, index = this.rows.length): ScheduleRow {
    const row = { ...content, id: randomUUID() };
    this.replaceRows([...this.rows.slice(0, index), row, ...this.rows.slice(index)]);
    return row;
  }

  remove(id: string): void {
    if (this.findRow(id)) this.replaceRows(this.rows.filter((row) => row.id !== id));
  }

  replaceRows(rows: ScheduleRow[]): void {
    this.rows = rows;
    this.revision += 1;
    this.onChange();
  }
}
