import { desc, eq } from 'drizzle-orm';
import { reports, type Report } from '@/lib/records';
import { files } from '../files/files';
import { reportFolder } from '../files/paths';
import { removeRecord, type Db, type Store } from '../store';
import { printer } from './printer';
import { readKept } from './readKept';
import type { ReportPages } from './types';

// Android's web view cannot show a PDF, so a report's pages are kept beside it for opening in the app.
const PAGES_FILE = 'pages.json';

export const keepPages = (folder: string, { paper, pages }: ReportPages) =>
  files.write(`${folder}/${PAGES_FILE}`, new TextEncoder().encode(JSON.stringify({ paper, pages })));

export const readPages = async (userId: string, report: Report): Promise<ReportPages> =>
  JSON.parse(await readKept(reportFolder(userId, report), PAGES_FILE));

export const isOnThisPhone = async (userId: string, report: Report) =>
  (await files.uri(`${reportFolder(userId, report)}/${PAGES_FILE}`)) !== null;

/** Newest first. */
export const readReports = (db: Db, babyId: string) =>
  db.select().from(reports).where(eq(reports.babyId, babyId)).orderBy(desc(reports.createdAt));

export const shareReport = (userId: string, report: Report) =>
  printer.share(reportFolder(userId, report), report.fileName);

export async function deleteReport(store: Store, report: Report): Promise<void> {
  await store.write((tx) => removeRecord(tx, 'report', report.id));
  await files.remove(reportFolder(store.userId, report));
}
