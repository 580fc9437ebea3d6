export interface SystemService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  playWarningVibration(): Promise<void>;
}
