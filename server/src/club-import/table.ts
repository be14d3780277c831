import { CsvError, parse } from 'csv-parse/sync';

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

interface Table {
  header: TableRow;
  rows: TableRow[];
}

// The key column marks the header line, below any title rows. The character beside it is the delimiter.
const HEADER_PATTERN = /(?:^|(?<before>[,;\t|]))[" ]*source[ _-]?id[" ]*(?:(?<after>[,;\t|])|$)/imu;

function parseRows(text: string, delimiter: string, firstLineNumber: number): TableRow[] {
  const rows: TableRow[] = [];
  let lineNumber = firstLineNumber;
  try {
    parse(text, {
      delimiter,
      trim: true,
      relax_column_count: true,
      on_record(cells, { lines: parsedLineCount }) {
        rows.push({ lineNumber, cells });
        lineNumber = firstLineNumber + parsedLineCount;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const advice = 'enclose a value that contains a quote in quotes, and double the inner quote';
    throw new Error(
      `line ${lineNumber}, column ${Number(error.index) + 1}: unbalanced quote (${error.code}): ${advice}`,
    );
  }
  return rows;
}

/** Splits delimited text into its header and its non-blank rows. */
export function parseTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const match = HEADER_PATTERN.exec(text);
  if (!match) throw new Error('no header line has the column source_id, with commas, semicolons or tabs as delimiters');

  const delimiter = match.groups?.after ?? match.groups?.before ?? ',';
  const headerOffset = text.lastIndexOf('\n', match.index) + 1;
  const headerLineNumber = text.slice(0, headerOffset).split('\n').length;
  const [header, ...rows] = parseRows(text.slice(headerOffset), delimiter, headerLineNumber);
  return { header: header as TableRow, rows: rows.filter(({ cells }) => cells.some((cell) => cell.trim() !== '')) };
}
