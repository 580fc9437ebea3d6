import { setDemoPanelOpen } from '../app/controls/demo-panel-store';

/** Adds the button below the app's root element, where it covers no content. */
export function appendDemoBar(): void {
  const button = document.createElement('button');
  button.className = 'demo-bar';
  button.textContent = 'Demo controls';
  button.addEventListener('click', () => setDemoPanelOpen(true));
  document.body.append(button);
}
