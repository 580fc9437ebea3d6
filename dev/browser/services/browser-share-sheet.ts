import type { ShareSheetService } from '@crosspaws/mobile/services/share-sheet/share-sheet-service';
import { browserDialogs } from '../dialogs/browser-dialogs';

export const browserShareSheet: ShareSheetService = {
  async shareText(text) {
    browserDialogs.showMessage({ title: 'Share', message: text, dismissLabel: 'OK' });
  },
  async sharePdf(fileName, html) {
    const frame = document.createElement('iframe');
    frame.title = fileName;
    frame.hidden = true;
    frame.sandbox.add('allow-modals', 'allow-same-origin');
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
  async shareZip(fileName, writeContent) {
    const chunks: Blob[] = [];
    await writeContent((bytes) => chunks.push(new Blob([new Uint8Array(bytes)])));
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // The page keeps no copy of a download or a printed document.
  deleteSharedFiles() {},
};
