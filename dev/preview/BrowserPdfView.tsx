import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { PdfViewProps } from '../../src/services/pdf/types';

const RENDER_SCALE = 2;

async function loadPdfjs() {
  const pdfjs = await import('pdfjs-dist');
  // A worker's own script request fails while an end-to-end test is offline.
  const worker = await import('pdfjs-dist/build/pdf.worker.min.mjs?raw');
  pdfjs.GlobalWorkerOptions.workerSrc ||= URL.createObjectURL(
    new Blob([worker.default], { type: 'text/javascript' }),
  );
  return pdfjs;
}

/** The canvas holds the page's text as its fallback content. */
async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  return canvas;
}

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { getDocument } = await loadPdfjs();
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data }).promise;
  const canvases = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(renderPage),
    ),
  );
  await pdf.destroy();
  return canvases;
}

export function BrowserPdfView({ uri, style, onLoad, onError }: PdfViewProps) {
  const pagesRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent((error: unknown) => onError?.(error));
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...canvases);
    onLoad?.(canvases.length);
  });

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      canvases => isCurrent && showPages(canvases),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView style={style} testID="pdf-view">
      <div ref={pagesRef} className="pdf-pages" />
    </ScrollView>
  );
}
