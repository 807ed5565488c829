import { textWidth } from '../../charts/parts/textWidth';

/** How many lines a paragraph takes at most. A word too long for a line, or text without spaces, breaks anywhere. */
export function lineCount(text: string, fontSize: number, width: number): number {
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    const length = textWidth(word, fontSize);
    if (used > 0 && used + length > width) [lines, used] = [lines + 1, 0];
    lines += Math.floor(length / width);
    used += (length % width) + fontSize * 0.27;
  }
  return lines;
}
