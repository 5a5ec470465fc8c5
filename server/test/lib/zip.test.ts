import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { createZipStream } from '../../src/lib/zip.ts';

/** Returns a ZIP stream of entries of 1 MB that never ends, and the entries that it has opened so far. */
function createEndlessArchive() {
  const openedEntries = [];
  async function* generateEntries() {
    for (;;) {
      const content = Readable.from(Array.from({ length: 16 }, () => randomBytes(65_536)));
      openedEntries.push(content);
      yield { path: `${openedEntries.length}.bin`, content };
    }
  }
  return { stream: createZipStream(generateEntries(), new Date()), openedEntries };
}

it('opens entries only as the output is read', async () => {
  const { stream, openedEntries } = createEndlessArchive();
  let byteCount = 0;

  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > 2_200_000) break;
  }

  expect(openedEntries.length).toBeLessThanOrEqual(4);
});

it('closes the open entry when the reader disconnects', async () => {
  const { stream, openedEntries } = createEndlessArchive();
  await once(stream, 'readable');

  stream.destroy();

  await expect.poll(() => openedEntries.map((entry) => entry.destroyed)).toEqual([true]);
});

it('fails when an entry cannot be read', async () => {
  const content = new Readable({ read: () => content.destroy(new Error('Disk failure')) });

  const stream = createZipStream(Readable.from([{ path: 'photo.jpeg', content }]), new Date());

  await expect(buffer(stream)).rejects.toMatchObject({ cause: { message: 'Disk failure' } });
});
