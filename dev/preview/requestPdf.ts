import { PAGE_MARGIN_POINTS } from '../../src/services/pdf/paperSizes';
import type { PdfFile, PdfRequest } from '../../src/services/pdf/types';

export type PrintRequest = PdfRequest & { marginPoints: number };

/** Has the preview's server print the HTML; see printPdfPlugin. */
export async function requestPdf(request: PdfRequest): Promise<PdfFile> {
  const body: PrintRequest = { ...request, marginPoints: PAGE_MARGIN_POINTS };
  const response = await fetch('/print-pdf', {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST /print-pdf failed: ${await response.text()}`);
  }
  // A blob URL has no file name, so the fragment carries it to the share notice.
  const blobUrl = URL.createObjectURL(await response.blob());
  return { uri: `${blobUrl}#${encodeURIComponent(request.fileName)}.pdf` };
}
