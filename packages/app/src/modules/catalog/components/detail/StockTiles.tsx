import type {StockFigures} from '@erp/domain';
import {
  figureFit,
  Icon,
  makeStyles,
  radius,
  Row,
  space,
  Text,
  Touchable,
  usePalette,
  type Tone,
} from '@erp/ui';
import {maxBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useFormat, useT} from '../../../../shared';

/** The margins, paddings and gaps of a row of tiles on a phone. */
const BESIDE_TILES = 84;

interface StockTilesProps {
  /** Whose figures they are, for screen readers. */
  name: string;
  figures: StockFigures;
  /** The colour of what is available. */
  tone: Tone;
  compact?: boolean;
  onShowHolders: () => void;
  testID: string;
}

/** On hand, reserved and available, side by side. A reserved figure opens the orders that hold it. */
export function StockTiles({
  name,
  figures,
  tone,
  compact,
  onShowHolders,
  testID,
}: StockTilesProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const styles = useStyles();
  const {tones} = usePalette();
  const tile = [styles.tile, compact && styles.compact];
  // All three take the size that the longest allows.
  const longest =
    maxBy(Object.values(figures).map(format.quantity), text => text.length) ??
    '';
  const room = (useWindowDimensions().width - BESIDE_TILES) / 3;

  const content = (key: keyof StockFigures, own?: Tone): ReactElement => {
    const figure = format.quantity(figures[key]);
    return (
      <>
        <Text
          testID={`${testID}-${key}`}
          variant={compact || longest.length > 6 ? 'title' : 'display'}
          style={longest.length > 6 && figureFit(longest, room, 18)}
          tone={own}
        >
          {figure}
        </Text>
        <Row gap="none">
          <Text variant="small" tone={own ?? 'muted'}>
            {t(`stock.${key}`)}
          </Text>
          {own === 'primary' && (
            <Icon name="chevron-right" size={14} tone={own} />
          )}
        </Row>
      </>
    );
  };

  return (
    <Row align="stretch">
      <View style={tile}>{content('onHand')}</View>
      {figures.reserved === '0' ? (
        <View style={tile}>{content('reserved')}</View>
      ) : (
        <Touchable
          aria-label={t('stock.showHolders', {
            name,
            qty: format.quantity(figures.reserved),
          })}
          style={[tile, {backgroundColor: tones.primary.tint}]}
          onPress={onShowHolders}
        >
          {content('reserved', 'primary')}
        </Touchable>
      )}
      <View style={[tile, {backgroundColor: tones[tone].tint}]}>
        {content('available', tone)}
      </View>
    </Row>
  );
}

const useStyles = makeStyles(palette => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    backgroundColor: palette.sunken,
  },
  compact: {paddingVertical: space.xs},
}));
