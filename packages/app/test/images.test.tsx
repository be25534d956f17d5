import {readFile, writeFile} from '@dr.pogodin/react-native-fs';
import {ImageManipulator} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import {images} from '../src/device';

test("a camera's photo is fitted as it stands upright, and leaves no file behind", async () => {
  const [original, smaller] = ['file:///caches/a.jpg', 'file:///caches/b.webp'];
  await writeFile(original, 'with its location');
  await writeFile(smaller, 'without');
  const release = jest.fn();
  const upright = {
    width: 3000,
    height: 4000,
    release,
    saveAsync: async () => ({uri: smaller, base64: 'AAEC'}),
  };
  const context = {
    release,
    renderAsync: async () => upright,
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  requestCameraPermissionsAsync.mockResolvedValue({granted: true});
  launchCameraAsync.mockResolvedValue({
    assets: [{uri: original, width: 4000, height: 3000}],
  });

  const [photo] = await images.pick('camera', 1);
  expect(await photo.shrink(1600, 0.85)).toBe('data:image/webp;base64,AAEC');
  expect(context.resize).toHaveBeenCalledWith({width: 1200, height: 1600});
  await photo.release();
  expect([await readFile(original), await readFile(smaller)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('a refused camera is told from a closed dialog', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({granted: false});
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
  expect(await images.pick('camera', 1)).toBe('denied');
  expect(await images.pick('library', 8)).toEqual([]);
});
