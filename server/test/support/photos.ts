import sharp from 'sharp';

import { readBody } from './api-client.ts';
import { createImage } from './files.ts';

export function setPhotoConsent(user, childId, isGranted) {
  return readBody(user.put(`/children/${childId}/consents/photo`, { isGranted }));
}

export async function sendPhoto(user, childId, purpose, file?) {
  return user.upload('/media', file ?? (await createImage().jpeg().toBuffer()), { purpose, childId });
}

export function uploadPhoto(user, childId, purpose, file?) {
  return readBody(sendPhoto(user, childId, purpose, file));
}

/** A JPEG of enlarged noise. Unlike a flat colour, it compresses no better than a detailed photograph. */
export async function createDetailedPhoto(width, height, quality) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const source = await sharp({ create: { width: 480, height: 360, channels: 3, background: 'grey', noise } })
    .png()
    .toBuffer();
  return sharp(source).resize(width, height).jpeg({ quality }).toBuffer();
}
