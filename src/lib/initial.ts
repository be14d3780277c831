const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/u;

/** The first letter or digit of `name` in any script, with its combining marks; empty when there is none. */
export function getInitial(name: string): string {
  return LETTER_WITH_MARKS.exec(name.toUpperCase().normalize('NFC'))?.[0] ?? '';
}
