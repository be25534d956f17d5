import type {StockFigures} from '@erp/domain';
import {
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
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormat, useT} from '../../../shared';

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

  const content = (key: keyof StockFigures, own?: Tone): ReactElement => {
    const figure = format.quantity(figures[key]);
    return (
      <>
        <Text
          testID={`${testID}-${key}`}
          variant={compact || figure.length > 6 ? 'title' : 'display'}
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
