import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { assetBase64 } from './assetBase64';
import type { ReportFonts } from './fontFiles';

export async function loadReportFonts(): Promise<ReportFonts> {
  const [regular, bold, display] = await Promise.all([
    assetBase64(DMSans_400Regular),
    assetBase64(DMSans_700Bold),
    assetBase64(Fraunces_700Bold),
  ]);
  return { regular, bold, display };
}
