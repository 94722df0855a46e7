import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { isWideWindow, showPhoneFrame } from './phoneFrame';

async function startPreview() {
  const services = await createPreviewServices();
  performance.mark('previewServicesReady');
  registerRootComponent(() => <App services={services} />);
}

if (isWideWindow()) showPhoneFrame();
else void startPreview();
