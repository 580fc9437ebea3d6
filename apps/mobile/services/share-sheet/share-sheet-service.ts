/** Each `share` method opens the system's share sheet. */
export interface ShareSheetService {
  shareText(text: string): Promise<void>;
  /** Renders `html` to a PDF. `fileName` includes the extension. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
  /** Deletes the files that `sharePdf` and `shareJson` left on the device. */
  deleteSharedFiles(): void;
}
