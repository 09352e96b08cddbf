import type {
  PdfFile,
  PdfRequest,
  PdfService,
} from '../../src/services/pdf/types';

export interface FakePdf extends PdfService {
  /** Every request so far, oldest first. */
  requests: PdfRequest[];
  /** Every file made so far, oldest first. */
  files: PdfFile[];
  /** While true, createPdf rejects. */
  isFailing: boolean;
}

export function createFakePdf(renderPdf: PdfService['createPdf']): FakePdf {
  const fake: FakePdf = {
    requests: [],
    files: [],
    isFailing: false,
    async createPdf(request) {
      fake.requests.push(request);
      if (fake.isFailing) {
        throw new Error('createPdf rejected because isFailing is true');
      }
      const file = await renderPdf(request);
      fake.files.push(file);
      return file;
    },
  };
  return fake;
}
