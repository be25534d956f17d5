import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../basics/Stack';
import {Text, type TextTone} from '../basics/Text';
import {steady} from '../basics/steady';

interface KeyValueProps {
  label: string;
  value: ReactNode;
  /** For a total. */
  strong?: boolean;
  tone?: TextTone;
  testID?: string;
}

export const KeyValue = steady(function SteadyKeyValue({
  label,
  value,
  strong,
  tone,
  testID,
}: KeyValueProps): ReactElement {
  return (
    <Row gap="lg" justify="space-between" testID={testID}>
      <Text
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'plain' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          selectable
          variant={strong ? 'title' : 'body'}
          tone={tone}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({label: {maxWidth: '60%'}, value: {flex: 1}});
