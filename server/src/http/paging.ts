import { z } from 'zod';

const CURSOR_SEPARATOR = '_';

/** Parses a cursor that `splitPage` made from a sort key of several parts. */
export function createCursorSchema<Key extends z.ZodType<unknown, string[]>>(
  keySchema: Key,
): z.ZodOptional<z.ZodType<z.output<Key>, string>> {
  const cursorSchema = z.string().transform((cursor) => cursor.split(CURSOR_SEPARATOR));
  return cursorSchema
    .pipe(keySchema as z.ZodType<z.output<Key>, string[]>)
    .optional()
    .describe('The `nextCursor` of the previous page');
}

/** `rows` comes from a query limited to `pageSize + 1`: the extra row shows that another page follows. */
export function splitPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => (string | number)[],
): { pageRows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { pageRows: rows.slice(0, pageSize), nextCursor: lastRow ? getSortKey(lastRow).join(CURSOR_SEPARATOR) : null };
}
