import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';
import { files } from '../files/files';

/** The text of a file in a past report's folder. */
export async function readKept(folder: string, fileName: string): Promise<string> {
  const bytes = await files.read(`${folder}/${fileName}`);
  if (!bytes) throw new Refusal(t('reports.past.gone'));
  return new TextDecoder().decode(bytes);
}
