import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { COLORS } from '../../lib/colors.ts';

const SUPPORTED_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
/** The size to which the app scales a photo. */
const PHOTO_MAX_DIMENSION = 1440;
const SIGNATURE_MAX_DIMENSION = 600;

/** Turns the image upright, fits it into `maxDimension` pixels and drops its metadata. */
async function convertImage(
  file: Buffer,
  maxDimension: number,
  selectFormat: (image: Sharp) => Sharp | Promise<Sharp>,
): Promise<FileResponse> {
  const mimeType = (await fileTypeFromBuffer(file))?.mime ?? 'unknown';
  if (!SUPPORTED_TYPES.includes(mimeType)) {
    throw new ApiError('UNSUPPORTED_IMAGE', `file has type=${mimeType}; expected ${SUPPORTED_TYPES.join(', ')}`);
  }
  try {
    const image = sharp(file)
      .autoOrient()
      .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true });
    const { data, info } = await (await selectFormat(image)).toBuffer({ resolveWithObject: true });
    return { content: data, contentType: `image/${info.format}` };
  } catch (error) {
    throw new ApiError('UNSUPPORTED_IMAGE', `file of type=${mimeType} cannot be decoded: ${String(error)}`);
  }
}

/** Returns a JPEG, or a PNG if the image has transparency. */
export function normalizeImage(file: Buffer, maxDimension: number): Promise<FileResponse> {
  return convertImage(file, maxDimension, async (image) =>
    (await image.metadata()).hasAlpha ? image.png() : image.jpeg(),
  );
}

export function normalizePhoto(file: Buffer): Promise<FileResponse> {
  return convertImage(file, PHOTO_MAX_DIMENSION, (image) => image.flatten({ background: COLORS.surface }).jpeg());
}

/** Returns an opaque PNG, which pdfkit embeds without decoding it. */
export async function normalizeSignature(file: Buffer): Promise<FileResponse> {
  const signature = await convertImage(file, SIGNATURE_MAX_DIMENSION, (image) =>
    image.flatten({ background: COLORS.surface }).png(),
  );
  const pixels = await sharp(signature.content).greyscale().raw().toBuffer();
  if (pixels.every((pixel) => pixel === pixels[0])) throw new ApiError('SIGNATURE_BLANK', 'file has only one colour');
  return signature;
}
