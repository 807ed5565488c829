import pTimeout from 'p-timeout';
import { SECOND } from '@/lib/days';
import type { Baby, Report } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import type { ReportChoice } from '@/lib/report';
import { reportFileName } from '@/lib/reportFileName';
import { t } from '@/locales';
import { files } from '../files/files';
import { reportFolder } from '../files/paths';
import { saveRecord, type Store } from '../store';
import { keepPages } from './pastReports';
import { printer } from './printer';
import type { Printed, ReportDocument } from './types';

const PATIENCE = 30 * SECOND;

// expo-print has no timeout of its own, and has been seen never to answer.
function printOrGiveUp({ html, paper }: ReportDocument): Promise<Printed> {
  const printing = printer.print(html, paper);
  return pTimeout(printing, {
    milliseconds: PATIENCE,
    fallback() {
      printing.then((late) => late.discard()).catch(() => undefined);
      throw new Refusal(t('reports.hung'));
    },
  });
}

interface Order {
  id: string;
  baby: Baby;
  choice: ReportChoice;
  document: ReportDocument;
  onPrinted: () => void;
}

/** Prints a document, keeps it and lists it. After a failure there is neither a file nor an entry. */
export async function makeReport(
  store: Store,
  { id, baby, choice, document, onPrinted }: Order,
): Promise<Report> {
  const report = { ...choice, id, babyId: baby.id, fileName: reportFileName(baby.name, choice) };
  const folder = reportFolder(store.userId, report);
  const printed = await printOrGiveUp(document);
  onPrinted();
  try {
    await printed.keep(folder, report.fileName);
    await keepPages(folder, document);
    return await store.write((tx) => saveRecord(tx, 'report', { ...report, createdAt: tx.now }));
  } catch (error) {
    printed.discard();
    await files.remove(folder);
    throw error;
  }
}
