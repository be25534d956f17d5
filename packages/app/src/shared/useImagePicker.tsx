import {
  IMAGE_SIDES,
  refuseAsNoImage,
  PICKED_IMAGE_LIMITS,
  refuseManyBytes,
  refuseManyPixels,
  type ImageSize,
} from '@erp/domain';
import {ActionMenu, showToast} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {images, type ImageSource, type PickedImage} from '../device';
import {describeFailure} from './failure';
import {useT} from './i18n/language';

const QUALITY = 0.85;

/** A `data:` URI of each size. */
export type ShrunkImage = Record<ImageSize, string>;

export interface ImagePicker {
  open(): void;
  isBusy: boolean;
  /** Render it: it asks whether to take a photo or choose one. */
  menu: ReactElement;
}

async function shrunk(image: PickedImage): Promise<ShrunkImage> {
  refuseManyBytes(image.bytes, PICKED_IMAGE_LIMITS);
  refuseManyPixels(
    await image.measure().catch(refuseAsNoImage),
    PICKED_IMAGE_LIMITS,
  );
  const inSize = (size: ImageSize): Promise<string> =>
    image.shrink(IMAGE_SIDES[size], QUALITY).catch(refuseAsNoImage);
  return {full: await inSize('full'), thumbnail: await inSize('thumbnail')};
}

function showError(error: unknown): void {
  showToast({tone: 'error', message: describeFailure(error).message});
}

/** Gives each image that the user takes or chooses, made smaller. One that fails is told of, and the rest go on. */
export function useImagePicker(
  onImage: (image: ShrunkImage) => Promise<unknown>,
  most = 1,
): ImagePicker {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const [isBusy, setBusy] = useState(false);

  async function takeFrom(source: ImageSource): Promise<void> {
    const picked = await images.pick(source, most);
    if (picked === 'denied') throw new Error(t('images.denied'));
    setBusy(true);
    for (const image of picked) {
      await shrunk(image).then(onImage).catch(showError);
    }
    await Promise.allSettled(picked.map(image => image.release()));
    setBusy(false);
  }
  const pickFrom = (source: ImageSource): void =>
    void takeFrom(source).catch(showError);

  return {
    open: () => (images.hasCamera ? setAsking(true) : pickFrom('library')),
    isBusy,
    menu: (
      <ActionMenu
        title={t('images.add')}
        visible={isAsking}
        onClose={() => setAsking(false)}
        actions={[
          {
            label: t('images.take'),
            icon: 'camera-outline',
            onPress: () => pickFrom('camera'),
          },
          {
            label: t('images.choose'),
            icon: 'image-outline',
            onPress: () => pickFrom('library'),
          },
        ]}
      />
    ),
  };
}
