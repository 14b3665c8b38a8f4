/** Some rows of one table, laid out by column, which is quick to move in and out of SQLite and packs small. */
export interface Columns {
  rows: number;
  /** Fields that hold one value in all these rows. */
  same: Record<string, unknown>;
  /** The other fields, with a value for each row. */
  each: Record<string, unknown[]>;
}

export const valueAt = ({ same, each }: Columns, field: string, row: number): unknown =>
  field in same ? same[field] : each[field]?.[row];

/** Shows `visit` each row in turn through one object, which it must not keep. */
export function scanRows<Row>({ rows, same, each }: Columns, visit: (row: Readonly<Row>) => void): void {
  const varying = Object.entries(each).map(([field, values]) => ({ field, values }));
  const row = { ...same, ...each };
  for (let index = 0; index < rows; index++) {
    for (const { field, values } of varying) row[field] = values[index];
    visit(row as Row);
  }
}
