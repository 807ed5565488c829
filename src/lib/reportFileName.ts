import type { DayRange } from './days';

// What some file system, or a file URL, would read as something other than text.
const UNSAFE = /[\s<>:"/\\|?*%#^[\]\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu;

// A name may take four bytes a character, and a file name holds 255 with the dates.
const MOST_CHARACTERS = 55;

/** A name that a clinic can file, such as `Mira 2026-12-09 to 2027-01-07.pdf`. */
export function reportFileName(babyName: string, { from, to }: DayRange): string {
  const characters = [...babyName.replace(UNSAFE, ' ').replace(/^[. ]+/, '')];
  return `${characters.slice(0, MOST_CHARACTERS).join('').trim() || 'Pipit'} ${from} to ${to}.pdf`;
}
