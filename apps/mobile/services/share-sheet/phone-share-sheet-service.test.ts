import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { phoneShareSheetService as shareSheet } from './phone-share-sheet-service';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

function shareZip(fileName: string, ...chunks: string[]): Promise<void> {
  return shareSheet.shareZip(fileName, async (writeChunk) => {
    for (const chunk of chunks) writeChunk(new TextEncoder().encode(chunk));
  });
}

function mockPrintedPdf(): void {
  const printedPdf = new File(Paths.cache, 'printed.pdf');
  printedPdf.create();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedPdf.uri, numberOfPages: 1 });
}

test('a PDF is shared under fileName', async () => {
  mockPrintedPdf();

  await shareSheet.sharePdf('Luna.pdf', '<p>Rabies</p>');

  expect(getSharedFile()).toMatchObject({ name: 'Luna.pdf', exists: true });
});

test("a PDF's textZoom overrides the system font scale", async () => {
  mockPrintedPdf();

  await shareSheet.sharePdf('Luna.pdf', '<p>Rabies</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>Rabies</p>', textZoom: 100 });
});

test('a ZIP holds its chunks in order', async () => {
  await shareZip('data.zip', 'first ', 'second');

  expect(await getSharedFile().text()).toBe('first second');
});

test('a ZIP that fails to be written is deleted', async () => {
  const result = shareSheet.shareZip('partial.zip', () => Promise.reject(new Error('offline')));

  await expect(result).rejects.toThrow('offline');
  expect(new File(Paths.cache, 'shared', 'partial.zip').exists).toBe(false);
});

test('sharing the same fileName again replaces the content', async () => {
  await shareZip('data.zip', '[1, 2]');

  await shareZip('data.zip', '[3]');

  expect(await getSharedFile().text()).toBe('[3]');
});

test('a slash in fileName is not a directory separator', async () => {
  await shareZip('AC/DC.zip', '{}');

  expect(getSharedFile().name).toBe('AC-DC.zip');
});

test('square brackets in fileName are replaced', async () => {
  mockPrintedPdf();

  await shareSheet.sharePdf('Luna[2].pdf', '<p>Rabies</p>');

  expect(getSharedFile().name).toBe('Luna-2-.pdf');
});

test('deleteSharedFiles deletes a shared file', async () => {
  await shareZip('data.zip', '{}');

  shareSheet.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
