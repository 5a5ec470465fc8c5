import type { PdfImages } from '../modules/reports/report-definition.ts';
import { type DocumentType, DRAW_FUNCTIONS, type PdfContents } from './document-types.ts';
import { type PageFrame, type RenderedPdf, renderPageFrame } from './page-frame.ts';

export { renderPageImage } from './page-images.ts';

export interface PdfRequest<Type extends DocumentType> {
  frame: PageFrame;
  documentType: Type;
  content: PdfContents[Type];
  images?: PdfImages;
}

export function renderPdf<Type extends DocumentType>(request: PdfRequest<Type>): Promise<RenderedPdf> {
  const { frame, documentType, content, images = new Map<string, Uint8Array>() } = request;
  return renderPageFrame(frame, (document) => DRAW_FUNCTIONS[documentType](document, content, images));
}
