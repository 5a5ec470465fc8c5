import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { WebView } from 'react-native-webview';

import { cachedFiles } from '@/device/native-files';
import { NativeSignaturePad } from '@/device/native-signature-pad';
import { acquirePhoto } from '@/lib/images';

jest.mock('expo-image', () => ({}));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const DATA_URL = 'data:image/png;base64,UE5H';

/** The camera returns a 12-megapixel file, and a saved JPEG has 500 KB times its quality. */
function mockCamera() {
  const uri = cachedFiles.saveDataUrl(DATA_URL);
  const saveAsync = async ({ compress }) => ({
    uri: `quality-${compress}`,
    base64: Buffer.alloc(500_000 * compress).toString('base64'),
  });
  const resize = jest.fn();
  launchCameraAsync.mockResolvedValue({ assets: [{ uri, width: 3000, height: 4000 }] });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return { uri, resize };
}

it('scales a photo down by its longer side', async () => {
  const { resize } = mockCamera();

  await acquirePhoto('camera', cachedFiles);

  expect(resize).toHaveBeenCalledWith({ height: 1440 });
});

it('keeps the highest quality that gives about 300 KB', async () => {
  mockCamera();

  expect(await acquirePhoto('camera', cachedFiles)).toEqual({ uri: 'quality-0.6', mimeType: 'image/jpeg' });
});

it('deletes the camera’s full-size file', async () => {
  const { uri } = mockCamera();

  await acquirePhoto('camera', cachedFiles);

  expect(new File(uri).exists).toBe(false);
});

it('deletes no file outside the cache directory', () => {
  const file = new File(Paths.document, 'photo.jpg');
  file.create();

  cachedFiles.deleteFile(file.uri);

  expect(file.exists).toBe(true);
});

it('saves the decoded bytes of a data URL', async () => {
  expect(await new File(cachedFiles.saveDataUrl(DATA_URL)).text()).toBe('PNG');
});

it('passes on the image that the signature canvas posts', () => {
  const onChange = jest.fn();
  render(<NativeSignaturePad onChange={onChange} />);

  fireEvent(screen.UNSAFE_getByType(WebView), 'message', { nativeEvent: { data: DATA_URL } });

  expect(onChange).toHaveBeenCalledWith(DATA_URL);
});
