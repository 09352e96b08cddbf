import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { createSerialQueue } from '../createSerialQueue';
import { createExportPath, getFileUri } from '../exportFiles';
import { PAGE_MARGIN_POINTS, PAPER_SIZES } from './paperSizes';
import type { PdfFile, PdfRequest, PdfService } from './types';

// The library has no timeout on iOS, and one of 30 seconds on Android.
export const RENDER_TIMEOUT_MS = 35_000;

// Android ignores the `padding` option, and reads the margin from the document.
const ANDROID_MARGIN_STYLE = `<style>@page{margin:${PAGE_MARGIN_POINTS}pt}</style>`;

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function renderPdf({
  html,
  fileName,
  paperSize,
}: PdfRequest): Promise<PdfFile> {
  const { filePath } = await rejectOnTimeout(
    generatePDF({
      html: Platform.OS === 'android' ? html + ANDROID_MARGIN_STYLE : html,
      ...PAPER_SIZES[paperSize],
      padding: PAGE_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // Android appends random digits to the `fileName` option, so the file is renamed.
  const exportPath = await createExportPath(`${fileName}.pdf`);
  await BlobUtil.fs.mv(filePath, exportPath);
  return { uri: getFileUri(exportPath) };
}

// The library renders in one shared web view.
const enqueueTask = createSerialQueue();

export const nativePdf: PdfService = {
  createPdf: request => enqueueTask(() => renderPdf(request)),
};
