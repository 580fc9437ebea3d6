/** Each `share` method opens the system's share sheet. */
export interface ShareSheetService {
  shareText(text: string): Promise<void>;
  /** Renders `html` to a PDF. `fileName` includes the extension. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** `writeContent` streams the file to disk. When it rejects, nothing is shared or kept. */
  shareZip(
    fileName: string,
    writeContent: (writeChunk: (bytes: Uint8Array) => void) => Promise<void>,
  ): Promise<void>;
  /** Deletes the files that `sharePdf` and `shareZip` left on the device. */
  deleteSharedFiles(): void;
}
