import AxeBuilder from '@axe-core/playwright';

const CONTROLS =
  'input, textarea, select, button, a, [role=tab], [role=radio], [role=checkbox], [role=switch]';

// Kept as text, so that no compiler's helpers end up in the page.
const LAYOUT_FAULTS = `{
  const faults = [];
  for (const element of document.querySelectorAll('${CONTROLS}, [dir=auto]')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (height === 0 || element.closest('[aria-hidden=true]')) continue;
    const name = element.getAttribute('aria-label') ?? element.textContent;
    if (element.matches('${CONTROLS}') && Math.min(element.offsetWidth, element.offsetHeight) < 44) {
      faults.push('small target: ' + name + ', ' + width + ' x ' + height);
    }
    const shortened = getComputedStyle(element).textOverflow === 'ellipsis';
    const spills = !element.matches('input') && !shortened && element.scrollWidth > element.offsetWidth + 1;
    if (spills || left < 0 || right > innerWidth) faults.push('cut off: ' + name);
    if (element.childNodes.length === 1 && element.firstChild.data?.match(/^[A-Za-z]{1,12}$/)) {
      const word = document.createRange();
      word.selectNodeContents(element);
      if (!shortened && word.getClientRects().length > 1) faults.push('broken word: ' + name);
    }
  }
  faults;
}`;

/** What the shown screen gets wrong: serious axe findings, targets under 44, and text cut off or broken. */
export async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/, '').slice(0, 160)}`),
    );
  return [...serious, ...(await page.evaluate(LAYOUT_FAULTS))];
}
