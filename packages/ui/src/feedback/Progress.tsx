import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {makeStyles, usePalette} from '../theme/theme';
import {edge, ground} from '../theme/sharedStyle';

/** `value` runs from 0 to 1. Without one the bar shows only that work is going on. */
export function ProgressBar({
  label,
  value,
  tone = 'primary',
}: {
  label: string;
  value?: number;
  tone?: Tone;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={value && Math.round(value * 100)}
        indeterminate={value === undefined}
        progress={value}
        color={usePalette().tones[tone].solid}
        style={styles.track}
      />
    </View>
  );
}

interface StepProgressProps {
  label: string;
  steps: readonly string[];
  /** The index of the last step reached. */
  current: number;
  tone?: Tone;
}

export function StepProgress({
  label,
  steps,
  current,
  tone = 'primary',
}: StepProgressProps): ReactElement {
  const styles = useStyles();
  const {solid, fill, onFill} = usePalette().tones[tone];
  return (
    <View role="list" aria-label={label} style={styles.steps}>
      {steps.map((step, index) => (
        <View
          key={step}
          role="listitem"
          {...(index === current && {'aria-current': 'step'})}
          style={styles.step}
        >
          <View style={styles.rail}>
            <View
              style={[
                styles.link,
                index <= current && ground(solid),
                index === 0 && styles.unseen,
              ]}
            />
            <View
              style={[
                styles.dot,
                index <= current && [edge(solid), ground(fill)],
              ]}
            >
              {index <= current && (
                <Icon name="check-bold" size={13} color={onFill} />
              )}
            </View>
            <View
              style={[
                styles.link,
                index < current && ground(solid),
                index === steps.length - 1 && styles.unseen,
              ]}
            />
          </View>
          <Text
            variant="small"
            align="center"
            bold={index === current}
            tone={index === current ? 'plain' : 'muted'}
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  track: {height: 8, borderRadius: 4, backgroundColor: palette.divider},
  steps: {flexDirection: 'row'},
  step: {flex: 1, gap: space.xs},
  rail: {flexDirection: 'row', alignItems: 'center'},
  link: {flex: 1, height: 3, backgroundColor: palette.divider},
  unseen: {opacity: 0},
  dot: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: palette.tones.neutral.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
