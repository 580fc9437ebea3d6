import { App } from '@crosspaws/mobile/App';
import { registerWalkTask } from '@crosspaws/mobile/lib/walking/walk-task';
import { registerRootComponent } from 'expo';
import { SimulatorControls } from '../app/controls/SimulatorControls';
import { DemoShell } from '../app/DemoShell';
import { parseBackendAddresses, type BackendAddresses } from '../backend/addresses';
import { appendDemoBar } from './demo-bar';
import { registerPreviewFonts } from './fonts';
import { exposePreviewControls, navigationRef } from './preview-controls';
import './preview.css';
import { createBrowserServices } from './services/browser-services';

const MAX_PHONE_WIDTH_PX = 600;
const BACKEND_PARAMETER = 'backend';

/** Inside an iframe, the app's window dimensions and its modals are those of a phone too. */
function PhoneFrame() {
  return (
    <main className="phone-frame">
      <iframe title="Crosspaws" src={window.location.href} />
      <span>Demo controls holds the test logins and the walk simulator.</span>
    </main>
  );
}

/** `?backend=<JSON>` lets one export run against any backend. */
function getBackendAddresses(): BackendAddresses {
  const parameter = new URLSearchParams(window.location.search).get(BACKEND_PARAMETER);
  // Navigation rewrites the URL, so a reload needs a stored copy.
  if (parameter) sessionStorage.setItem(BACKEND_PARAMETER, parameter);
  const json = sessionStorage.getItem(BACKEND_PARAMETER) ?? process.env.EXPO_PUBLIC_DEV_BACKEND;
  return parseBackendAddresses(json);
}

function registerPreview(): void {
  const addresses = getBackendAddresses();
  const services = createBrowserServices(addresses);

  registerWalkTask(services);
  exposePreviewControls(services);
  appendDemoBar();
  registerRootComponent(() => (
    <DemoShell services={services} addresses={addresses} locationControls={<SimulatorControls />}>
      <App services={services} navigationRef={navigationRef} />
    </DemoShell>
  ));
}

registerPreviewFonts();
if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
  registerRootComponent(PhoneFrame);
} else {
  registerPreview();
}
