// DM Sans's widths in ems, rounded up.
const LATIN = {
  0.2: "',.·",
  0.26: ' !:;Iijl|’',
  0.35: '1[]f°"',
  0.4: '()/rt“”',
  0.55: '*xz+-7<=>?FJLZaksv−',
  0.59: '23EKPRSTYceghnouy',
  0.64: '45689BXbdpq',
  0.8: '%&CGOQw',
  1: '#@MmW—…',
};
const EMS = new Map(
  Object.entries(LATIN).flatMap(([ems, letters]) => [...letters].map((letter) => [letter, Number(ems)])),
);

const IDEOGRAPH = /[\u2E80-\uD7FF\uF900-\uFFEF]/;

function emsOf(character: string) {
  if (character < '\u2190') return EMS.get(character) ?? 0.72;
  return IDEOGRAPH.test(character) ? 1 : 1.25;
}

/** How much wider bold text is. */
export const BOLD = 1.07;

/** A slightly generous guess, in any script. Neither SVG markup nor react-native-svg can measure text before drawing it. */
export function textWidth(text: string, fontSize: number) {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * fontSize;
}
