import type { Font, GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

const MAX_GLYPH_COUNT = 20_000;

type Layout = Pick<GlyphRun, 'glyphs' | 'positions'>;

/**
 * Memoises `font.layout`, which pdfkit calls for each word. pdfkit's own cache lasts for one document, although most
 * words of a report recur in the next. The returned function takes no OpenType features.
 */
export function createCachedLayout(font: Font): (text: string) => GlyphRun {
  const computeLayout = font.layout.bind(font);
  const cache = new LRUCache<string, Layout>({
    maxSize: MAX_GLYPH_COUNT,
    sizeCalculation: ({ glyphs }) => Math.max(1, glyphs.length),
    memoMethod(text) {
      const { glyphs, positions } = computeLayout(text);
      return { glyphs, positions };
    },
  });
  return (text) => {
    const { glyphs, positions } = cache.memo(text);
    const run = computeLayout('');
    run.glyphs = glyphs;
    // pdfkit scales the positions in place.
    run.positions = positions.map(({ xAdvance, yAdvance, xOffset, yOffset }) => ({
      xAdvance,
      yAdvance,
      xOffset,
      yOffset,
    }));
    return run;
  };
}
