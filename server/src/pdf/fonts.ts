import { type Font, openSync } from 'fontkit';

import { createCachedLayout } from './layout-cache.ts';

function openFont(postscriptName: string): Font {
  const font = openSync(new URL(`../../data/fonts/${postscriptName}.ttf`, import.meta.url));
  if (!('layout' in font)) throw new Error(`Expected one font in the file of postscriptName=${postscriptName}`);
  return font;
}

/** Returns a font that any number of documents can share. */
export function loadSharedFont(postscriptName: string): Font {
  const font = openFont(postscriptName);
  // fontkit caches a glyph with the code points of its first use. A letter that is first loaded as a component of
  // an accented letter has none, and would be missing from the text layer of every later PDF.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  font.layout = createCachedLayout(font);
  return font;
}

const regularFont = openFont('Inter-Regular');

/** Rewrites `text` with the characters that the fonts have: `ŉ` becomes `’n`, and emoji are omitted. */
export function convertToPrintableText(text: string): string {
  const characters = Array.from(text.normalize('NFC').replaceAll('ŉ', '’n').replaceAll('\t', ' '));
  return characters
    .map((character) => {
      if (character === '\n' || regularFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
      // A letter of an unsupported script stays visible as a gap in the text.
      return /\p{Letter}/u.test(character) ? '?' : '';
    })
    .join('');
}
