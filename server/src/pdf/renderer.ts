import { Piscina } from 'piscina';

import type { DocumentType } from './document-types.ts';
import type { RenderedPdf } from './page-frame.ts';
import type { PageImageRequest } from './page-images.ts';
import type { PdfRequest } from './worker.ts';

export interface PdfRenderer {
  renderPdf<Type extends DocumentType>(request: PdfRequest<Type>): Promise<RenderedPdf>;
  renderPageImage(request: PageImageRequest): Promise<Buffer>;
}

/** An idle thread exits, which frees its fonts and PDFium's memory. */
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/** Renders in a worker thread, off the request event loop. `workerUrl` is a module with the exports of `worker.ts`. */
export function createPdfRenderer(workerUrl: URL): PdfRenderer {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // V8 otherwise sizes the thread's heap by the machine's memory, and collects garbage late.
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 },
  });
  // A Buffer arrives from another thread as a plain Uint8Array.
  return {
    async renderPdf(request) {
      const { content, pageCount } = (await pool.run(request, { name: 'renderPdf' })) as RenderedPdf;
      return { content: Buffer.from(content), pageCount };
    },
    async renderPageImage(request) {
      return Buffer.from((await pool.run(request, { name: 'renderPageImage' })) as Uint8Array);
    },
  };
}
