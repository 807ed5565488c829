const DECIMAL_MARKS = /[,٫]/g;
// Arabic and Persian keypads have their own digits. In both blocks a digit's value is its last four bits.
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

/** A typed number with either decimal mark: null when the field is blank, and NaN when it is no number. */
export function parseTyped(text: string): number | null {
  const plain = text
    .trim()
    .replace(DECIMAL_MARKS, '.')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  if (plain === '') return null;
  return PLAIN_NUMBER.test(plain) ? Number(plain) : NaN;
}
