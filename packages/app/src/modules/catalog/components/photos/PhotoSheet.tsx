import {
  picturedOptions,
  type InputOf,
  type Photo,
  type Product,
} from '@erp/domain';
import {
  Button,
  ChoiceField,
  ConfirmSheet,
  IconButton,
  LoadingState,
  Notice,
  Picture,
  Row,
  Sheet,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useImage, useRun, useWorkspace, withRetryToast} from '../../../../data';
import {useT} from '../../../../shared';

/** The thumbnail stands in until the full size is here. */
function LargePhoto({id, label}: {id: string; label: string}): ReactElement {
  const t = useT('catalog');
  const height = useWindowDimensions().height * 0.42;
  const full = useImage(id, 'full');
  const thumbnail = useImage(id, 'thumbnail');
  const uri = full.uri ?? thumbnail.uri;
  return (
    <>
      <View style={{height}}>
        {uri ? (
          <Picture uri={uri} fit="contain" label={label} />
        ) : (
          !full.error && <LoadingState />
        )}
      </View>
      {full.error && (
        <Notice
          tone="caution"
          message={t('photos.unfetched', {reason: full.error.message})}
          action={{label: t('common:retry'), onPress: full.retry}}
        />
      )}
    </>
  );
}

interface PhotoSheetProps {
  product: Product;
  photo: Photo;
  /** Without an id it closes the sheet. */
  onShow(photoId?: string): void;
}

export function PhotoSheet({
  product,
  photo,
  onShow,
}: PhotoSheetProps): ReactElement {
  const t = useT('catalog');
  const run = useRun();
  const mayEdit = useWorkspace().may('editProducts');
  const [isDeleting, setDeleting] = useState(false);
  const {photos} = product;
  const at = photos.indexOf(photo);
  const place = t('photos.place', {at: at + 1, all: photos.length});
  const target = {id: product.id, photoId: photo.id};
  const subjects = [
    {option: null, value: null},
    ...picturedOptions(product).flatMap(({name, values}) =>
      values.map(value => ({option: name, value})),
    ),
  ];

  const update = (change: Partial<InputOf<'updatePhoto'>>): Promise<void> =>
    withRetryToast(() => run('updatePhoto', {...target, ...change}));
  const step = (by: number): void =>
    onShow(photos.at((at + by) % photos.length)?.id);

  return (
    <Sheet
      title={product.name}
      subtitle={photo.value ? `${place} · ${photo.value}` : place}
      width={640}
      onClose={() => onShow()}
      footer={
        (mayEdit || photos.length > 1) && (
          <>
            {mayEdit && (
              <IconButton
                icon="trash-can-outline"
                label={t('photos.delete')}
                onPress={() => setDeleting(true)}
              />
            )}
            <Row grow>
              {mayEdit && at > 0 && (
                <Button
                  compact
                  variant="outlined"
                  label={t('photos.makeFirst')}
                  onPress={() => update({first: true})}
                />
              )}
            </Row>
            {photos.length > 1 && (
              <>
                <IconButton
                  icon="chevron-left"
                  label={t('photos.previous')}
                  onPress={() => step(-1)}
                />
                <IconButton
                  icon="chevron-right"
                  label={t('photos.next')}
                  onPress={() => step(1)}
                />
              </>
            )}
          </>
        )
      }
    >
      <LargePhoto id={photo.id} label={`${product.name}, ${place}`} />
      {mayEdit && subjects.length > 1 && (
        <ChoiceField
          label={t('photos.shows')}
          options={subjects.map(({value}, index) => ({
            value: index,
            label: value ?? t('photos.wholeProduct'),
          }))}
          value={subjects.findIndex(
            ({option, value}) =>
              option === photo.option && value === photo.value,
          )}
          onChange={index => void update({...subjects[index]})}
        />
      )}
      <ConfirmSheet
        visible={isDeleting}
        tone="error"
        title={t('photos.deleteTitle')}
        message={t('photos.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => withRetryToast(() => run('deletePhoto', target))}
        onClose={() => setDeleting(false)}
      />
    </Sheet>
  );
}
