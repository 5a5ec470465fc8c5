import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
}

/** Photos do not shrink, but Java's `ZipInputStream` rejects a streamed entry that is stored without compression. */
const COMPRESSION_LEVEL = 1;

/** Reads one entry at a time, and only as fast as the returned stream is read. */
export function createZipStream(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();

  async function addEntries(): Promise<void> {
    for await (const { path, content } of entries) {
      zipFile.addReadStream(content, path, { mtime, compressionLevel: COMPRESSION_LEVEL });
      await finished(addAbortSignal(abortController.signal, content));
    }
    zipFile.end();
  }

  function destroyOutput(cause: unknown): void {
    output.destroy(new Error('Writing the ZIP stream failed', { cause }));
  }

  output.on('close', () => {
    abortController.abort();
  });
  zipFile.on('error', destroyOutput);
  addEntries().catch(destroyOutput);
  return output;
}
