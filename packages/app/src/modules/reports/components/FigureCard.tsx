import {
  Card,
  Column,
  figureFit,
  Icon,
  IconTile,
  Row,
  space,
  Text,
  type IconName,
  type Tone,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

export interface FigureCardProps {
  label: string;
  figure: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  testID: string;
}

/** One figure of the Dashboard. The type shrinks so that all the cards' `figures` fit: an amount is never cut. */
export function FigureCard({
  label,
  figure,
  detail,
  icon,
  tone,
  width,
  figures,
  columns,
  ...card
}: FigureCardProps & {
  width: number;
  columns: number;
  figures: string[];
}): ReactElement {
  const room = width - 2 * space.md;
  const fontSize = Math.min(
    ...figures.map(each => figureFit(each, room, 26).fontSize),
  );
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
