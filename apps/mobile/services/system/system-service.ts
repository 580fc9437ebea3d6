export interface SystemService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Shows a local PDF in Quick Look on iOS, or in the user's PDF app on Android. */
  openPdf(uri: string, title: string): Promise<void>;
  playWarningVibration(): Promise<void>;
}
