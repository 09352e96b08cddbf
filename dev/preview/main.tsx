import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { setFontScale } from './fontScale';
import { loadFonts } from './loadFonts';

const [services] = await Promise.all([createPreviewServices(), loadFonts()]);

window.chalkline = { ...services, setFontScale };

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
