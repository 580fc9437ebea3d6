import { CallableError } from '@crosspaws/domain/core/errors';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheetService } from './share-sheet-service';

/** Includes square brackets: expo-file-system leaves them unencoded, and `java.net.URI` throws. */
const RESERVED_PATH_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;

/** Without `textZoom`, Android scales a PDF's text by the system's font size. */
const PDF_TEXT_ZOOM_PERCENT = 100;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** `fileName` can contain a user's text, such as a dog's name. */
function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(RESERVED_PATH_CHARACTERS, '-'));
}

// Shared files stay in the cache: the receiving app can read them after the sheet has closed.
export const phoneShareSheetService: ShareSheetService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf(fileName, html) {
    const printedPdf = await printToFileAsync({ html, textZoom: PDF_TEXT_ZOOM_PERCENT });
    const file = prepareSharedFile(fileName);
    await new File(printedPdf.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareZip(fileName, writeContent) {
    const file = prepareSharedFile(fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((bytes) => {
        if (Paths.availableDiskSpace < bytes.length) throw new CallableError('storage-full');
        handle.writeBytes(bytes);
      }).finally(() => handle.close());
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
