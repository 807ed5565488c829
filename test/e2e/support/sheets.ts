// Kept as text, so that no compiler's helpers end up in the page.
const FIND_FAULTS = `(layoutWidth) => [...document.querySelectorAll('.sheet')].flatMap((sheet, index) => {
  const faults = [];
  const report = (fault) => faults.push('page ' + (index + 1) + ': ' + fault);
  const scale = sheet.getBoundingClientRect().width / layoutWidth;
  const within = (a, b) => a.left > b.left - 1.5 && a.right < b.right + 1.5 && a.top > b.top - 1.5 && a.bottom < b.bottom + 1.5;

  const lines = [];
  for (const walker = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT); walker.nextNode(); ) {
    const node = walker.currentNode;
    const [text, parent] = [node.data.trim(), node.parentElement];
    if (!text) continue;
    const size = parseFloat(getComputedStyle(parent).fontSize) * (parent.getScreenCTM?.().a ?? 1);
    if (size / scale < 9.9 && parent.tagName !== 'SUB') report('"' + text + '" is too small');
    const range = document.createRange();
    range.selectNodeContents(node);
    for (const { left, right, top, bottom } of range.getClientRects()) {
      const middle = (top + bottom) / 2;
      const ink = { text, node, left, right, top: middle - 0.4 * size, bottom: middle + 0.4 * size };
      const holders = ['svg', '.stats > div', '.card', '.beside > div', '.blocks > div', 'header', 'footer'];
      const spilled = holders.find((holder) => parent.closest(holder) && !within(ink, parent.closest(holder).getBoundingClientRect()));
      if (spilled) report('"' + text + '" runs out of ' + spilled);
      lines.push(ink);
    }
  }

  lines.forEach((a, at) => {
    const b = lines.slice(at + 1).find((b) => a.node !== b.node && a.left < b.right - 0.5 && b.left < a.right - 0.5 && a.top < b.bottom && b.top < a.bottom);
    if (b) report('"' + a.text + '" overlaps "' + b.text + '"');
  });

  if (sheet.getBoundingClientRect().height > innerHeight) report('is taller than the paper');
  const body = sheet.querySelector('.blocks');
  for (const box of body.querySelectorAll(':scope > div, table, svg')) {
    if (!within(box.getBoundingClientRect(), body.getBoundingClientRect())) report('a ' + box.tagName + ' runs into the margin');
  }
  if (/NaN|undefined|Infinity|\\{\\{|document\\./.test(sheet.innerHTML)) report('holds a value that was never filled in');
  return faults;
})`;

/** Text that is clipped, overlapping or too small, and anything that leaves its sheet. */
export const layoutFaults = (page, layoutWidth) => page.evaluate(`(${FIND_FAULTS})(${layoutWidth})`);

/** Prints on a page of so many points, as an engine does that puts so many CSS pixels on each. */
export async function printedPageCount(page, { width, height }, pixelsPerPoint) {
  const pdf = await page.pdf({
    width: `${width / 72}in`,
    height: `${height / 72}in`,
    scale: 4 / 3 / pixelsPerPoint,
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
