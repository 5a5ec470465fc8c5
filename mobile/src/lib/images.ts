import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/device/device-services';

/** Lets the user choose an image and scales it down. The result is PNG or JPEG, as the server cannot decode HEIC. */
export async function pickImage(maxDimension: number): Promise<LocalFile | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxDimension) {
    context.resize(asset.width > asset.height ? { width: maxDimension } : { height: maxDimension });
  }
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await (await context.renderAsync()).saveAsync({ format, compress: 0.8 });
  return { uri, mimeType: `image/${format}` };
}
