// A worker thread inherits the TypeScript loader of neither tsx nor Vitest.
import { register } from 'tsx/esm/api';

register();

export const { renderPageImage, renderPdf } = await import('../src/pdf/worker.ts');
