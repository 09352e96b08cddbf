import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { setFontScale } from './fontScale';
import { loadFonts } from './loadFonts';

const [services] = await Promise.all([createPreviewServices(), loadFonts()]);

window.chalkline = { ...services, setFontScale };

// `?link=chalkline://...` acts as a launch from that link.
const launchUrl = new URLSearchParams(window.location.search).get('link');
if (launchUrl) {
  services.links.receiveUrl(launchUrl);
  window.history.replaceState(null, '', '/');
}

// The launch benchmark starts here, after IndexedDB has been read into memory.
performance.mark('app-start');

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
