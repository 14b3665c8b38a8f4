export { ActionMenu, type RowAction } from './ActionMenu';
export { Amount } from './Amount';
export { Bullets } from './Bullets';
export { Button, IconButton } from './Button';
export { Card } from './Card';
export { Chip, FilterChip } from './Chip';
export {
  DataTable,
  TableHead,
  TableRow,
  TableTotals,
  useSizedColumns,
  type Column,
  type SizedColumn,
} from './DataTable';
export { Dialog } from './Dialog';
export { EmptyState } from './EmptyState';
export { EstimateNote } from './EstimateNote';
export { FigureRow } from './FigureRow';
export { Fold } from './Fold';
export { AmountField } from './form/AmountField';
export { ChoiceField } from './form/ChoiceField';
export { DateField } from './form/DateField';
export { FieldFrame } from './form/FieldFrame';
export { FormDialog } from './form/FormDialog';
export { FormScreen } from './form/FormScreen';
export { RateField } from './form/RateField';
export { SelectField } from './form/SelectField';
export { SwitchField } from './form/SwitchField';
export { TextField } from './form/TextField';
export { typedAmountOf } from './form/typedAmount';
export { useSchemaForm } from './form/useSchemaForm';
export { Icon, IconTile, type IconName } from './Icon';
export { InputBox } from './InputBox';
export { Columns, Row, Stack } from './layout';
export { ListRow } from './ListRow';
export { Notice } from './Notice';
export { OptionPicker, type Option } from './OptionPicker';
export { Pill, type PillProps } from './Pill';
export { Progress } from './Progress';
export { QueryView } from './QueryView';
export { useNav, type Nav, type RouteEntry, type RouteTable, type ScreenProps } from './routing';
export { Screen, useListPadding } from './Screen';
export { SearchBox } from './SearchBox';
export { Section, SectionLabel } from './Section';
export { Segmented } from './Segmented';
export { Select } from './Select';
export { Shortcuts, type Shortcut } from './Shortcuts';
export { HeadlineCard, StatCard, StatRow } from './StatCard';
export { SwipeRow } from './SwipeRow';
export { SwitchRow } from './SwitchRow';
export { Text, type Ink } from './Text';
export { Touchable } from './Touchable';
export { YearSwitcher } from './YearSwitcher';
