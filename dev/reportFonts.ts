import { readFileSync } from 'node:fs';
import type { ReportFonts } from '@/services/reports/fontFiles';

const read = (file: string) => readFileSync(require.resolve(`@expo-google-fonts/${file}.ttf`), 'base64');

/** The fonts that the app bundles, for a report made in Node. */
export const readReportFonts = (): ReportFonts => ({
  regular: read('dm-sans/400Regular/DMSans_400Regular'),
  bold: read('dm-sans/700Bold/DMSans_700Bold'),
  display: read('fraunces/700Bold/Fraunces_700Bold'),
});
