import type {Product} from '@erp/domain';
import {radius, Row, Text, Touchable} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import {Photo} from './Photo';
import {PhotoSheet} from './PhotoSheet';

const SIDE = 84;

/** A product's photos, each of which opens large. */
export function PhotoStrip({product}: {product: Product}): ReactElement {
  const t = useT('catalog');
  const {photos} = product;
  const [openId, setOpenId] = useState<string>();
  const open = photos.find(photo => photo.id === openId);
  return (
    <>
      {photos.length > 0 && (
        <ScrollView horizontal testID="photos">
          <Row align="flex-start">
            {photos.map((photo, at) => (
              <Touchable
                key={photo.id}
                aria-label={[
                  t('photos.place', {at: at + 1, all: photos.length}),
                  photo.value,
                ]
                  .filter(Boolean)
                  .join(', ')}
                style={styles.tile}
                onPress={() => setOpenId(photo.id)}
              >
                <Photo id={photo.id} side={SIDE} fit="cover" />
                {photo.value !== null && (
                  <Text variant="small" align="center" numberOfLines={1}>
                    {photo.value}
                  </Text>
                )}
              </Touchable>
            ))}
          </Row>
        </ScrollView>
      )}
      {open && <PhotoSheet product={product} photo={open} onShow={setOpenId} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {width: SIDE, borderRadius: radius.control, outlineOffset: -2},
});
