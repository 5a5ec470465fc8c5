import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

import { readBody } from './api-client.ts';

export function createImage(width = 400, height = 300, background = 'orange') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadLogo(principal, file?) {
  return readBody(principal.upload('/media', file ?? (await createImage().jpeg().toBuffer()), { purpose: 'logo' }));
}

/** Returns the text of each page, with runs of white space collapsed. */
export async function extractPdfPages(content) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(content);
  const pages = Array.from(document.pages(), (page) => page.getText().replace(/\s+/g, ' '));
  document.destroy();
  library.destroy();
  return pages;
}

export async function readPdfPages(client, path) {
  return extractPdfPages(await readBody(client.get(path)));
}

export async function readPdfText(client, path) {
  return (await readPdfPages(client, path)).join(' ');
}
