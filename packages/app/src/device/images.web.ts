import {fittedWithin} from '@erp/domain';
import {once} from 'es-toolkit';
import {chooseFiles} from './files.web';
import type {Images, PickedImage} from './images';

function toPicked(file: File): PickedImage {
  const url = URL.createObjectURL(file);
  // A browser decodes a loaded image only once it is drawn.
  const load = once(
    () =>
      new Promise<HTMLImageElement>((resolve, reject) => {
        const image = new Image();
        image.onload = () => resolve(image);
        image.onerror = reject;
        image.src = url;
      }),
  );
  return {
    bytes: file.size,
    measure: load,
    async shrink(side, quality) {
      const image = await load();
      const {width, height} = fittedWithin(image, side);
      const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      return canvas.toDataURL('image/jpeg', quality);
    },
    release: async () => URL.revokeObjectURL(url),
  };
}

export const images: Images = {
  // Only the browsers of phones and tablets open the camera for a file input.
  hasCamera: 'capture' in HTMLInputElement.prototype,
  async pick(source, most) {
    const chosen = await chooseFiles({
      // Given these, an iPhone converts its HEIC photos.
      accept: 'image/jpeg,image/png,image/webp',
      ...(source === 'camera'
        ? {capture: 'environment'}
        : {multiple: most > 1}),
    });
    return chosen.map(toPicked);
  },
};
