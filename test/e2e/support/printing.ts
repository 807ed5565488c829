import { execFileSync } from 'node:child_process';
import { printOn } from '../../../dev/reporting/print';

/** Pass as a phone's `before`: collects in `page.printed` each document that the print dialog opens for. */
export async function collectPrints(page) {
  page.printed = [];
  await page.exposeFunction('printDialogOpened', (html) => page.printed.push(html));
  await page.addInitScript(`window.print = () => top.printDialogOpened(frameElement.srcdoc)`);
}

/** The text of each page of the PDF that "Save as PDF" would make of a document. */
export async function pdfPages(browser, html) {
  const page = await browser.newPage();
  const input = await printOn(page, html);
  await page.close();
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}
