import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Badge, type BadgeProps} from '../basics/Badge';
import {Icon, type IconName} from '../basics/Icon';
import {Column, Row} from '../basics/Stack';
import {Text, type TextTone} from '../basics/Text';
import {space} from '../theme/metrics';
import {Card, type CardProps} from './Card';

export interface RecordLine {
  text: string;
  icon?: IconName;
  tone?: TextTone;
}

type Optional<T> = T | false | null | undefined | '';

interface RecordCardProps extends Omit<CardProps, 'children'> {
  title: string;
  /** Each is cut to one line. Empty entries are skipped, so they can be conditional. */
  lines?: readonly Optional<RecordLine>[];
  amount?: string;
  /** The first stands beside the first line, the rest beside the second. */
  badges?: readonly Optional<BadgeProps>[];
  /** From `useRecordHeight`, in a list of equal rows. */
  height?: number;
  /** Left of the texts, such as a photo. */
  leading?: ReactNode;
  /** In place of the chevron. Give no `onPress` if it holds buttons. */
  trailing?: ReactNode;
}

/** What a list gives the card of each row. */
export type ListedCardProps = Pick<
  RecordCardProps,
  'height' | 'selected' | 'trailing' | 'onPress' | 'onLongPress'
>;

const LINE_HEIGHT = 22;
const LINE_GAP = 2;

const present = <T,>(entries: readonly Optional<T>[]): T[] =>
  entries.filter((entry): entry is T => Boolean(entry));

/** The height of a card with this many lines under its title, at the user's text size. */
export function useRecordHeight(lineCount: number): number {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  return (
    Math.ceil((lineCount + 1) * LINE_HEIGHT * scale) +
    lineCount * LINE_GAP +
    2 * space.md
  );
}

export function RecordCard({
  title,
  lines = [],
  amount,
  badges = [],
  height,
  leading,
  trailing,
  style,
  ...card
}: RecordCardProps): ReactElement {
  const texts = present(lines);
  const marks = present(badges);
  const rowCount = Math.max(texts.length, Math.min(marks.length, 1));
  const marksOf = (row: number): BadgeProps[] =>
    marks.slice(row, row === rowCount - 1 ? undefined : row + 1);
  return (
    <Card
      {...card}
      style={[styles.card, card.onPress && styles.tappable, {height}, style]}
    >
      {leading}
      <Column grow style={[styles.body, Boolean(leading) && styles.led]}>
        <Row>
          <Text
            variant="strong"
            numberOfLines={height ? 1 : 2}
            style={styles.text}
          >
            {title}
          </Text>
          {amount !== undefined && <Text variant="strong">{amount}</Text>}
        </Row>
        {Array.from({length: rowCount}, (_, row) => {
          const line = texts[row];
          return (
            <Row key={row} style={styles.line}>
              {line?.icon && (
                <Icon name={line.icon} size={16} tone={line.tone} />
              )}
              <Text
                variant="caption"
                tone={line?.tone}
                numberOfLines={1}
                style={styles.text}
              >
                {line?.text}
              </Text>
              {marksOf(row).map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          );
        })}
      </Column>
      {trailing ?? (card.onPress && <Icon name="chevron-right" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  tappable: {paddingRight: 6},
  body: {gap: LINE_GAP},
  led: {marginLeft: 6},
  line: {minHeight: LINE_HEIGHT, gap: 6},
  text: {flex: 1},
});
