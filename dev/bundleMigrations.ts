// Gathers drizzle-kit's SQL files into one JSON file, which Metro, Jest and Node can all import.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const steps = readMigrationFiles({ migrationsFolder: 'migrations' }).map(({ sql }) => sql.join(''));
writeFileSync('src/services/store/migrations.json', `${JSON.stringify(steps, null, 2)}\n`);
