import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: ['./src/lib/records/index.ts', './src/services/store/tables/*.ts'],
  out: './migrations',
});
