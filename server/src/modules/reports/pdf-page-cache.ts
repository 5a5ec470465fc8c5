import { LRUCache } from 'lru-cache';

import type { Dependencies } from '../../dependencies.ts';
import type { ReportPdf } from './documents.ts';

const pageImageCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: 4 * 1024 * 1024,
  sizeCalculation: (image) => image.length,
  fetchMethod: (_cacheKey, _staleImage, { context: renderImage }) => renderImage(),
  // An entry that is evicted while it renders must still resolve for the requests that await it.
  ignoreFetchAbort: true,
});

/** Concurrent calls for one page share its rendering. */
export function getPageImage({ pdfRenderer }: Dependencies, pdf: ReportPdf, pageNumber: number): Promise<Buffer> {
  return pageImageCache.forceFetch(`${pdf.revision}/${pageNumber}`, {
    context: async () => pdfRenderer.renderPageImage({ pdf: await pdf.readContent(), pageNumber }),
  });
}

/** Renders a page into the cache in the background. After a failure, the request for the page tries again. */
export function prefetchPageImage(dependencies: Dependencies, pdf: ReportPdf, pageNumber: number): void {
  getPageImage(dependencies, pdf, pageNumber).catch((error: unknown) => {
    dependencies.logger.warn({ error, pageNumber }, 'Page image prefetch failed');
  });
}
