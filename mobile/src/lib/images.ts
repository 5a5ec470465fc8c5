import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { DeviceServices, LocalFile } from '@/device/device-services';

export type PhotoSource = 'camera' | 'library';

const PHOTO_MAX_DIMENSION = 1440;
const PHOTO_MAX_BYTES = 330_000;
const PHOTO_QUALITIES = [0.75, 0.6, 0.45];
const MINIMUM_PHOTO_QUALITY = 0.3;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function renderScaledImage({ uri, width, height }: ImagePickerAsset, maxDimension: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension) {
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  }
  return context.renderAsync();
}

/** Lets the user choose an image and scales it down. The result is PNG or JPEG, as the server cannot decode HEIC. */
export async function pickImage(maxDimension: number): Promise<LocalFile | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await (await renderScaledImage(asset, maxDimension)).saveAsync({ format, compress: 0.8 });
  return { uri, mimeType: `image/${format}` };
}

/** Saves `image` at the highest quality that fits into `PHOTO_MAX_BYTES`, and returns the file's URI. */
async function saveCompressedPhoto(image: ImageRef, cachedFiles: DeviceServices['cachedFiles']): Promise<string> {
  for (const compress of PHOTO_QUALITIES) {
    const { uri, base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= PHOTO_MAX_BYTES) return uri;
    cachedFiles.deleteFile(uri);
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: MINIMUM_PHOTO_QUALITY })).uri;
}

/**
 * Returns a JPEG of about 300 KB at most, or null if the user cancels. The camera writes to the app's cache directory
 * and not to the gallery, and that full-size file is deleted here.
 */
export async function acquirePhoto(
  source: PhotoSource,
  cachedFiles: DeviceServices['cachedFiles'],
): Promise<LocalFile | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  try {
    const image = await renderScaledImage(asset, PHOTO_MAX_DIMENSION);
    return { uri: await saveCompressedPhoto(image, cachedFiles), mimeType: 'image/jpeg' };
  } finally {
    cachedFiles.deleteFile(asset.uri);
  }
}
