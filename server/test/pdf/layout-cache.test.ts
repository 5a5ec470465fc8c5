import { openSync } from 'fontkit';
import { expect, it } from 'vitest';

import { createCachedLayout } from '../../src/pdf/layout-cache.ts';

const font = openSync(new URL('../../data/fonts/Inter-Regular.ttf', import.meta.url));

function getMetrics({ glyphs, positions, advanceWidth }) {
  return { glyphIds: glyphs.map(({ id }) => id), positions, advanceWidth };
}

it.each(['AVATAR ', 'reën', 'Tshivenḓa', 'q\u0301', ''])('repeats the uncached layout of %j', (text) => {
  const getLayout = createCachedLayout(font);
  getLayout(text);

  expect(getMetrics(getLayout(text))).toEqual(getMetrics(font.layout(text)));
});

it('is unaffected by a caller that scales the positions in place', () => {
  const getLayout = createCachedLayout(font);

  for (const position of getLayout('Dassie').positions) position.xAdvance *= 2;

  expect(getLayout('Dassie').advanceWidth).toBe(font.layout('Dassie').advanceWidth);
});
