import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';
import { inTransaction, type SqlDriver } from './driver';
import bundled from './migrations.json';

/** Brings a database up to this release's format. `user_version` counts the steps that it has had. */
export async function migrate(driver: SqlDriver, steps: string[] = bundled): Promise<void> {
  const [[stored] = []] = await driver.query('pragma user_version', []);
  const applied = Number(stored);
  if (applied > steps.length) throw new Refusal(t('store.newerFormat'));
  for (const [offset, step] of steps.slice(applied).entries()) {
    await inTransaction(driver, () => driver.exec(`${step};\npragma user_version = ${applied + offset + 1}`));
  }
}
