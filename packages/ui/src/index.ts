export {Divider} from 'react-native-paper';
export {Badge, type BadgeProps} from './basics/Badge';
export {figureFit, figureWidth} from './basics/figures';
export {Icon, type IconName} from './basics/Icon';
export {IconTile} from './basics/IconTile';
export {counted} from './basics/inputCount';
export {Picture, type PictureProps} from './basics/Picture';
export {Column, Flow, Row} from './basics/Stack';
export {steady, steadyControl, useSteadyHandler} from './basics/steady';
export {Text, type TextTone} from './basics/Text';
export {Touchable} from './basics/Touchable';
export {Button, type ButtonProps} from './buttons/Button';
export {Chip, ChipRow, type ChipOption} from './buttons/Chip';
export {Fab} from './buttons/Fab';
export {IconButton} from './buttons/IconButton';
export {SegmentedControl} from './buttons/SegmentedControl';
export {Card} from './cards/Card';
export {KeyValue} from './cards/KeyValue';
export {ListRow} from './cards/ListRow';
export {
  RecordCard,
  useRecordHeight,
  type ListedCardProps,
  type RecordLine,
} from './cards/RecordCard';
export {CollapsibleSection, Section} from './cards/Section';
export {Band, Notice} from './feedback/Notice';
export {ProgressBar, StepProgress} from './feedback/Progress';
export {
  EmptyState,
  ErrorState,
  LoadingState,
  type Action,
  type EmptyStateProps,
} from './feedback/States';
export {ChoiceField, type ChoiceFieldProps} from './inputs/ChoiceField';
export {FieldFrame, useInputStyles, type FieldProps} from './inputs/FieldFrame';
export {PickerField} from './inputs/PickerField';
export {
  QuantityStepper,
  type QuantityStepperProps,
} from './inputs/QuantityStepper';
export {SearchField} from './inputs/SearchField';
export {TextField, VERBATIM, type TextFieldProps} from './inputs/TextField';
export {Checkbox, RadioList, SwitchRow} from './inputs/Toggles';
export {BelowFold, useIsBelowFoldDue} from './layout/BelowFold';
export {FieldScrollView} from './layout/keyboard';
export {ActionBar, HeaderPanel} from './layout/Panels';
export {Screen, ScrollScreen} from './layout/Screen';
export {VirtualList, type VirtualListProps} from './layout/VirtualList';
export {ActionMenu, type MenuAction} from './overlays/ActionMenu';
export {ConfirmSheet, type ConfirmSheetProps} from './overlays/ConfirmSheet';
export {Covered} from './overlays/Covered';
export {Sheet, type SheetProps} from './overlays/Sheet';
export {SheetHost} from './overlays/SheetFrame';
export {hideToast, showToast, ToastHost} from './overlays/toast';
export {radius, size, space, useIsWide} from './theme/metrics';
export type {Tone} from './theme/palette';
export {makeStyles, usePalette, useTheme} from './theme/theme';
export {UiProvider, type UiLabels} from './theme/UiProvider';
