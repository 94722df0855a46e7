import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { isWideWindow, showPhoneFrame } from './phoneFrame';

async function startPreview() {
  const startMs = performance.now();
  const services = await createPreviewServices();
  // The start-up benchmark subtracts this time, which a phone does not spend.
  performance.measure('standIns', { start: startMs });
  registerRootComponent(() => <App services={services} />);
}

if (isWideWindow()) showPhoneFrame();
else void startPreview();
