import {unlink} from '@dr.pogodin/react-native-fs';
import {fittedWithin, type Dimensions} from '@erp/domain';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  /** 0 where the image's provider does not tell. */
  bytes: number;
  /** Reads no more than the file's header. */
  measure(): Promise<Dimensions>;
  /** Its pixels alone, upright and within a square of that side, as a `data:` URI. */
  shrink(side: number, quality: number): Promise<string>;
  /** Drops the app's copy of the original, which may tell where it was taken. */
  release(): Promise<void>;
}

export interface Images {
  hasCamera: boolean;
  /** Empty if the user closes the dialog. */
  pick(source: ImageSource, most: number): Promise<PickedImage[] | 'denied'>;
}

const removeFile = (uri: string): Promise<void> => unlink(decodeURI(uri));

function toPicked({
  uri,
  fileSize,
  width,
  height,
}: ImagePickerAsset): PickedImage {
  return {
    bytes: fileSize ?? 0,
    measure: async () => ({width, height}),
    async shrink(side, quality) {
      const context = ImageManipulator.manipulate(uri);
      const upright = await context.renderAsync();
      const small = await context
        .resize(fittedWithin(upright, side))
        .renderAsync();
      // As a JPEG, a clear background would turn black.
      const saved = await small.saveAsync({
        format: SaveFormat.WEBP,
        compress: quality,
        base64: true,
      });
      [context, upright, small].forEach(each => each.release());
      await removeFile(saved.uri);
      return `data:image/webp;base64,${saved.base64}`;
    },
    release: () => removeFile(uri),
  };
}

export const images: Images = {
  hasCamera: true,
  async pick(source, most) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return 'denied';
    const {assets} = await (source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        }));
    return (assets ?? []).map(toPicked);
  },
};
