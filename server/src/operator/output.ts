// Control characters, line and paragraph separators, and bidirectional marks.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

type FieldValue = string | number | boolean | Date | null;
export type OutputRecord = Record<string, FieldValue | string[]>;

/** Keeps users' text on one line and free of terminal escape sequences, so that it cannot imitate other output. */
export function escapeText(text: string): string {
  return text.replace(UNSAFE_CHARACTER_PATTERN, (character) =>
    character === '\n' ? '\\n' : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function printLine(text: string): void {
  console.log(escapeText(text));
}

function printRecord(record: OutputRecord): void {
  const labelWidth = Math.max(...Object.keys(record).map((label) => label.length));
  for (const [label, values] of Object.entries(record)) {
    for (const value of [values].flat().filter((item) => item !== null && item !== '')) {
      printLine(`${label.padEnd(labelWidth)}  ${value instanceof Date ? value.toISOString() : value}`);
    }
  }
  printLine('');
}

/** Prints one block of labelled lines per record, without its empty fields. */
export function printRecords(records: OutputRecord[], emptyMessage: string): void {
  if (records.length === 0) printLine(emptyMessage);
  records.forEach(printRecord);
}
