import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** 1,190 pixels across an A4 page, which stays legible at the viewer's maximum zoom. */
const PAGE_SCALE = 2;

let pdfiumLibrary: ReturnType<typeof PDFiumLibrary.init> | undefined;

export interface PageImageRequest {
  pdf: Uint8Array;
  pageNumber: number;
}

export async function renderPageImage({ pdf, pageNumber }: PageImageRequest): Promise<Buffer> {
  pdfiumLibrary ??= PDFiumLibrary.init();
  const document = await (await pdfiumLibrary).loadDocument(pdf);
  try {
    const { data, width, height } = await document
      .getPage(pageNumber - 1)
      .render({ scale: PAGE_SCALE, render: 'bitmap' });
    return await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ quality: 55, effort: 2 })
      .toBuffer();
  } finally {
    document.destroy();
  }
}
