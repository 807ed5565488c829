import { files } from '../files/files';
import { readKept } from './readKept';
import type { Printer } from './types';

const FRAME_ID = 'report-to-print';

/** A browser makes PDFs only in its print dialog, so the markup is what is kept, and sharing opens that dialog. */
export const printer: Printer = {
  print: async (html) => ({
    keep: (folder, fileName) => files.write(`${folder}/${fileName}`, new TextEncoder().encode(html)),
    discard: () => undefined,
  }),
  async share(folder, fileName) {
    const srcdoc = await readKept(folder, fileName);
    // Not removed after printing: in some browsers `print` returns while the dialog still reads the frame.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: fileName, srcdoc });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((loaded) => document.body.appendChild(frame).addEventListener('load', loaded));
    await frame.contentDocument?.fonts.ready;
    // The dialog takes the file's name from the page's title.
    const { title } = document;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = title;
  },
};
