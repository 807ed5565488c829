const NARROW = " iljtfrI1.,:;'’·!|()/";
const WIDE = 'mwMW@%—…';

function emsOf(character: string) {
  if (NARROW.includes(character)) return 0.33;
  if (WIDE.includes(character)) return 0.98;
  if (character.length > 1 || character >= '\u2190')
    return character >= '\u2E80' && character < '\uD800' ? 1 : 1.25;
  if (character >= '\u0370' && character < '\u2000') return 0.72;
  return character >= 'A' && character <= 'Z' ? 0.69 : 0.59;
}

/** A slightly generous guess, in any script. Neither SVG markup nor react-native-svg can measure text before drawing it. */
export function textWidth(text: string, fontSize: number) {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * fontSize;
}
