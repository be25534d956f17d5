import {MOST_PHOTOS, TOO_MANY_PHOTOS, type Product} from '@erp/domain';
import {IconButton, showToast} from '@erp/ui';
import type {ReactElement} from 'react';
import {useRun, useStore, useWorkspace} from '../../../../data';
import {useFormat, useImagePicker, useT} from '../../../../shared';

export function AddPhotoButton({
  product: {id, photos},
}: {
  product: Product;
}): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const run = useRun();
  const {images} = useStore();
  const room = MOST_PHOTOS - photos.length;
  const picker = useImagePicker(
    async image => run('addPhoto', {id, photoId: await images.add(image)}),
    room,
  );
  if (!useWorkspace().may('editProducts')) return null;
  return (
    <>
      <IconButton
        icon={picker.isBusy ? 'timer-sand' : 'camera-plus-outline'}
        label={t('images.add')}
        disabled={picker.isBusy}
        onPress={() =>
          room > 0
            ? picker.open()
            : showToast({
                tone: 'caution',
                message: format.wording(TOO_MANY_PHOTOS),
              })
        }
      />
      {picker.menu}
    </>
  );
}
