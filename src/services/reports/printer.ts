import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPERS } from '@/lib/paper';
import { discardTemporary } from '../files/temporary';
import type { Printer } from './types';

export const printer: Printer = {
  async print(html, paper) {
    // Sheets draw their own margins, and Android's text size setting must not reflow them.
    const { uri } = await printToFileAsync({ html, ...PAPERS[paper].points, textZoom: 100 });
    return {
      async keep(folder, fileName) {
        const directory = new Directory(Paths.document, folder);
        directory.create({ intermediates: true, idempotent: true });
        await new File(uri).move(new File(directory, fileName));
      },
      discard: () => discardTemporary(uri),
    };
  },
  share: (folder, fileName) =>
    shareAsync(new File(Paths.document, folder, fileName).uri, {
      mimeType: 'application/pdf',
      dialogTitle: fileName,
    }),
};
