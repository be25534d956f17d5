import {photoOf, type OptionValues, type Product} from '@erp/domain';
import {Icon, makeStyles, Picture, radius, type PictureProps} from '@erp/ui';
import {
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {useImage, useIsOnline} from '../../../../data';

/** Stands for an image that could not be fetched, and asks again when the connection is back. */
function Unfetched({
  side,
  retry,
}: {
  side: number;
  retry(): unknown;
}): ReactElement {
  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);
  const askAgain = useEffectEvent(retry);
  useEffect(() => {
    if (isOnline && !wasOnline.current) askAgain();
    wasOnline.current = isOnline;
  }, [isOnline]);
  return <Icon name="image-off-outline" size={Math.min(24, side / 2)} />;
}

interface PhotoProps {
  id: string;
  side: number;
  fit?: PictureProps['fit'];
}

/** A square thumbnail. Screen readers skip it, since the name beside it says the same. */
export const Photo = memo(
  ({id, side, fit = 'contain'}: PhotoProps): ReactElement => {
    const styles = useStyles();
    const {uri, error, retry} = useImage(id, 'thumbnail');
    return (
      <View
        aria-hidden
        testID="photo"
        style={[styles.frame, {width: side, height: side}]}
      >
        {uri ? (
          <Picture uri={uri} fit={fit} />
        ) : (
          error && <Unfetched side={side} retry={retry} />
        )}
      </View>
    );
  },
);

/** The product's first photo or, given options, the one that goes with them. */
export function thumbnailOf(
  product: Product,
  side: number,
  options?: OptionValues,
): ReactElement | undefined {
  const photo = options ? photoOf(product, options) : product.photos[0];
  return photo && <Photo id={photo.id} side={side} fit="cover" />;
}

const useStyles = makeStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.sunken,
  },
}));
