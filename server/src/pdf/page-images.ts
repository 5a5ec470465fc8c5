import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** 1,190 pixels across an A4 page, which stays legible at the viewer's maximum zoom. */
const PAGE_SCALE = 2;

let pdfiumLibrary: ReturnType<typeof PDFiumLibrary.init> | undefined;

export interface PageImageRequest {
  pdf: Uint8Array;
  pageNumber: number;
}

/**
 * Frees `buffer` now, by transferring it to a closed port. The garbage collector would let several 8 MB bitmaps
 * accumulate first. Equivalent to `buffer.transfer(0)`, which Node 20 lacks.
 */
function freeBuffer(buffer: ArrayBuffer): void {
  const { port1: port } = new MessageChannel();
  port.close();
  port.postMessage(null, [buffer]);
}

export async function renderPageImage({ pdf, pageNumber }: PageImageRequest): Promise<Buffer> {
  pdfiumLibrary ??= PDFiumLibrary.init();
  const document = await (await pdfiumLibrary).loadDocument(pdf);
  try {
    const { data, width, height } = await document
      .getPage(pageNumber - 1)
      .render({ scale: PAGE_SCALE, render: 'bitmap' });
    const image = await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ quality: 55, effort: 2 })
      .toBuffer();
    freeBuffer(data.buffer as ArrayBuffer);
    return image;
  } finally {
    document.destroy();
  }
}
