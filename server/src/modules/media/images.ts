import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';

const SUPPORTED_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** Turns the image upright, fits it into `maxDimension` pixels and drops its metadata. Transparency is kept as PNG. */
export async function normalizeImage(file: Buffer, maxDimension: number): Promise<FileResponse> {
  const mimeType = (await fileTypeFromBuffer(file))?.mime ?? 'unknown';
  if (!SUPPORTED_TYPES.includes(mimeType)) {
    throw new ApiError('UNSUPPORTED_IMAGE', `file has type=${mimeType}; expected ${SUPPORTED_TYPES.join(', ')}`);
  }
  try {
    const image = sharp(file)
      .autoOrient()
      .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true });
    const format = (await image.metadata()).hasAlpha ? 'png' : 'jpeg';
    return { content: await image.toFormat(format).toBuffer(), contentType: `image/${format}` };
  } catch (error) {
    throw new ApiError('UNSUPPORTED_IMAGE', `file of type=${mimeType} cannot be decoded: ${String(error)}`);
  }
}
