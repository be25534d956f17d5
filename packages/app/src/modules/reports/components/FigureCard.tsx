import {
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  space,
  Text,
  type IconName,
  type Tone,
} from '@erp/ui';
import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

export interface FigureCardProps {
  label: string;
  figure: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  testID: string;
}

/** The mean width of an amount's digits and marks, as a share of the font size. */
const DIGIT_WIDTH = 0.57;

/** One figure of the Dashboard. The type shrinks so that `longest` characters fit: an amount is never cut. */
export function FigureCard({
  label,
  figure,
  detail,
  icon,
  tone,
  width,
  longest,
  columns,
  ...card
}: FigureCardProps &
  Record<'width' | 'longest' | 'columns', number>): ReactElement {
  const {fontScale} = useWindowDimensions();
  const room = (width - 2 * space.md) / fontScale;
  const fontSize = clamp(Math.floor(room / (longest * DIGIT_WIDTH)), 12, 26);
  return (
    <Card {...card} style={[styles.card, {flexBasis: `${80 / columns}%`}]}>
      <Row justify="space-between">
        <IconTile icon={icon} tone={tone} size={36} />
        <Icon name="chevron-right" />
      </Row>
      <Column gap="none">
        <Text variant="label">{label}</Text>
        <Text variant="display" style={{fontSize}} testID="figure">
          {figure}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingHorizontal: space.md},
});
