import { chromium } from '@playwright/test';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import type { PrintRequest } from './requestPdf.ts';

async function printPdf({
  html,
  paperSize,
  marginPoints,
}: PrintRequest): Promise<Buffer> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
  });
  try {
    const page = await browser.newPage({
      offline: true,
      javaScriptEnabled: false,
    });
    await page.setContent(html);
    const margin = `${marginPoints / 72}in`;
    return await page.pdf({
      format: paperSize,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

const handleRequest: Connect.NextHandleFunction = (request, response, next) => {
  json(request)
    .then(body => printPdf(body as PrintRequest))
    .then(pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf))
    .catch(next);
};

/** Serves POST /print-pdf, which prints HTML with Chromium as Android does. */
export function printPdfPlugin(): Plugin {
  function addRoute(server: { middlewares: Connect.Server }) {
    server.middlewares.use('/print-pdf', handleRequest);
  }
  return {
    name: 'print-pdf',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
