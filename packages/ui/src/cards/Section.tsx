import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Row} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {size, space} from '../theme/metrics';
import {Card} from './Card';

interface TitledProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
  testID?: string;
}

/** A card with a title, and optionally a button or a badge beside it. */
export function Section({
  title,
  icon,
  action,
  children,
  testID,
}: TitledProps & {action?: ReactNode}): ReactElement {
  return (
    <Card testID={testID} style={styles.section}>
      <Row>
        {icon && <Icon name={icon} tone="primary" />}
        <Text variant="strong" heading={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Card>
  );
}

/** A section whose content is mounted only while it is open. */
export function CollapsibleSection({
  title,
  icon,
  summary,
  initiallyOpen = false,
  children,
  testID,
}: TitledProps & {summary?: string; initiallyOpen?: boolean}): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <Card testID={testID} style={[styles.section, open && styles.open]}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        {icon && <Icon name={icon} tone="primary" />}
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {summary !== undefined && <Text variant="caption">{summary}</Text>}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.md, paddingVertical: 14},
  open: {paddingBottom: space.lg},
  title: {flex: 1, minWidth: 0},
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    marginVertical: -space.sm,
  },
});
