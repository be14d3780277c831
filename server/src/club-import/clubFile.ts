import { getTimeZone } from '../clubs/geography.ts';
import type { Club, Court } from '../clubs/schemas.ts';
import { type ClubRow, clubRowSchema, type Column, COLUMNS, OPTIONAL_COLUMNS } from './rowSchema.ts';
import { parseTable, type TableRow } from './table.ts';

const MAX_REPORTED_ERROR_COUNT = 20;
const MAX_QUOTED_VALUE_LENGTH = 60;

export interface ImportedClub extends Pick<Club, 'name' | 'city' | 'countryCode' | 'lat' | 'lon' | 'timeZone'> {
  sourceId: string;
  courtTypes: Court['type'][];
}

/** The column of each header cell; undefined for a cell that names none. */
type HeaderColumns = (Column | undefined)[];

function findColumn(headerCell: string): Column | undefined {
  const name = headerCell.toLowerCase().replace(/[\s_-]/g, '');
  return COLUMNS.find((column) => column.replaceAll('_', '') === name);
}

function parseHeader({ lineNumber, cells }: TableRow): HeaderColumns {
  const columns = cells.map(findColumn);
  const missingColumns = COLUMNS.filter((column) => !columns.includes(column) && !OPTIONAL_COLUMNS.includes(column));
  if (missingColumns.length > 0) throw new Error(`line ${lineNumber}: the header lacks ${missingColumns.join(', ')}`);
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) throw new Error(`line ${lineNumber}: the header has ${repeatedColumn} more than once`);
  return columns;
}

function getCourtTypes({ court_count: totalCount, indoor_court_count: indoorCount }: ClubRow): Court['type'][] {
  return Array.from({ length: totalCount ?? indoorCount ?? 0 }, (_value, index) => {
    if (indoorCount === null) return null;
    return index < indoorCount ? 'indoor' : 'outdoor';
  });
}

function convertToClub(row: ClubRow): ImportedClub {
  const { source_id: sourceId, country_code: countryCode, name, city, lat, lon } = row;
  return { sourceId, name, city, countryCode, lat, lon, timeZone: getTimeZone(row), courtTypes: getCourtTypes(row) };
}

function validateRow({ cells }: TableRow, columns: HeaderColumns): { row?: ClubRow; problems: string[] } {
  if (cells.length > columns.length) {
    const advice = 'enclose a value that contains the delimiter, such as a decimal comma, in quotes';
    return { problems: [`column ${columns.length + 1}: the header has only ${columns.length} columns: ${advice}`] };
  }
  const values = Object.fromEntries(COLUMNS.map((column) => [column, cells[columns.indexOf(column)] ?? '']));
  const { data, error } = clubRowSchema.safeParse(values);
  const problems = error?.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return `column ${column}: "${values[column]?.slice(0, MAX_QUOTED_VALUE_LENGTH)}": ${message}`;
  });
  return { row: data, problems: problems ?? [] };
}

function parseClubRows(tableRows: TableRow[], columns: HeaderColumns): ClubRow[] {
  const entriesBySourceId = new Map<string, { row: ClubRow; lineNumber: number }>();
  const messages: string[] = [];
  for (const tableRow of tableRows) {
    const { lineNumber } = tableRow;
    const { row, problems } = validateRow(tableRow, columns);
    const firstEntry = row && entriesBySourceId.get(row.source_id);
    if (firstEntry) problems.push(`column source_id: "${row.source_id}" is also on line ${firstEntry.lineNumber}`);
    else if (row) entriesBySourceId.set(row.source_id, { row, lineNumber });
    messages.push(...problems.map((problem) => `line ${lineNumber}, ${problem}`));
  }
  if (messages.length === 0) return [...entriesBySourceId.values()].map(({ row }) => row);

  const errors = messages.slice(0, MAX_REPORTED_ERROR_COUNT).map((message) => new Error(message));
  throw new AggregateError(errors, `nothing was written (errors: ${messages.length}, listed: ${errors.length})`);
}

/** Returns every club of the file, or throws an AggregateError that names the line and column of each problem. */
export function parseClubFile(text: string): { clubs: ImportedClub[]; ignoredColumns: string[] } {
  const { header, rows } = parseTable(text);
  const columns = parseHeader(header);
  if (rows.length === 0) throw new Error(`no rows follow the header on line ${header.lineNumber}`);
  return {
    clubs: parseClubRows(rows, columns).map(convertToClub),
    ignoredColumns: header.cells.filter((cell, index) => cell !== '' && !columns[index]),
  };
}
