import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import type { MediaRow } from '../../db/tables/media.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { selectMedia } from './queries.ts';
import { readMediaFile } from './storage.ts';

const THUMBNAIL_MAX_DIMENSION = 320;
/** About 240 dots per inch across half an A4 page. */
const PDF_MAX_DIMENSION = 800;
const JPEG_QUALITY = 70;

const renditionCache = new LRUCache<string, FileResponse>({
  maxSize: 8 * 1024 * 1024,
  sizeCalculation: ({ content }) => content.length,
});

/** Scales a photo down. Any other file is returned as it is stored. */
async function readRendition(dependencies: Dependencies, media: MediaRow, maxDimension: number): Promise<FileResponse> {
  if (media.contentType !== 'image/jpeg') return readMediaFile(dependencies, media);
  const cacheKey = `${media.storageKey}/${maxDimension}`;
  const cachedRendition = renditionCache.get(cacheKey);
  if (cachedRendition) return cachedRendition;

  const content = await sharp((await readMediaFile(dependencies, media)).content)
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  const rendition = { content, contentType: media.contentType };
  renditionCache.set(cacheKey, rendition);
  return rendition;
}

export function readThumbnail(dependencies: Dependencies, media: MediaRow): Promise<FileResponse> {
  return readRendition(dependencies, media, THUMBNAIL_MAX_DIMENSION);
}

/** Returns the images by media id, at the size for a PDF. */
export async function readPdfImages(
  dependencies: Dependencies,
  schoolId: string,
  mediaIds: string[],
): Promise<Map<string, Buffer>> {
  const readEntry = async (media: MediaRow): Promise<[string, Buffer]> => [
    media.id,
    (await readRendition(dependencies, media, PDF_MAX_DIMENSION)).content,
  ];
  const files = await selectMedia(dependencies.database, schoolId, mediaIds);
  return new Map(await Promise.all(files.map(readEntry)));
}
