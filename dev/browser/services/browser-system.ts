import type { SystemService } from '@crosspaws/mobile/services/system/system-service';
import { setDemoPanelOpen } from '../../app/controls/demo-panel-store';

const VIBRATION_DURATION_MS = 300;

export const browserSystem: SystemService = {
  // The simulated location permission is set in the demo controls.
  async openSettings() {
    setDemoPanelOpen(true);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  async openPdf(uri) {
    window.open(uri, '_blank');
  },
  async playWarningVibration() {
    // Safari and Firefox have no Vibration API.
    navigator.vibrate?.(VIBRATION_DURATION_MS);
  },
};
