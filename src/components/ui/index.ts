export { Avatar } from './Avatar';
export { Banner, type Action } from './Banner';
export { Button } from './Button';
export { Card, Divider } from './Card';
export { ChipGroup, MultiChipGroup } from './ChipGroup';
export { ConfirmDialog } from './ConfirmDialog';
export { DateRangeChip, type DateRange } from './DateRangeChip';
export { EmptyState } from './EmptyState';
export { Field, FieldError, type Option } from './Field';
export { FilterBar, FilterChip } from './FilterChip';
export {
  FormChipGroup,
  FormMultiChipGroup,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from './formFields';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { ListRow } from './ListRow';
export { LocationSwitcher } from './LocationSwitcher';
export { Logo } from './Logo';
export { Meter } from './Meter';
export { OptionSheet } from './OptionSheet';
export { FormPage, Page, ScrollPage } from './Page';
export { PagedList } from './PagedList';
export { goBack } from './PageHeader';
export { QuantityStepper } from './QuantityStepper';
export { FailureState, QueryState } from './QueryState';
export { SearchField } from './SearchField';
export { SegmentedControl } from './SegmentedControl';
export { SelectChip } from './SelectChip';
export { SelectField } from './SelectField';
export { Sheet } from './Sheet';
export { Skeleton, SkeletonRows } from './Skeleton';
export { ScrollPane, SplitPage } from './SplitPage';
export { Column, Row } from './Stack';
export { StatTile } from './StatTile';
export { StatusBadge } from './StatusBadge';
export { SwipeRow } from './SwipeRow';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField } from './TextField';
export { ThemeRoot } from './ThemeRoot';
export { createStylesHook, SectionTheme, useAppTheme } from './theming';
export { showToast } from './Toast';
export { Touchable } from './Touchable';
export { useLayout } from './useLayout';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
