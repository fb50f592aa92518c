export { Banner } from "./Banner";
export { Button, IconButton } from "./Button";
export { Card, Group, GroupCell, SectionLabel, StatCard } from "./Card";
export { Chip, ChipBar, ChipGroup, FilterChip } from "./Chip";
export {
	DateField,
	DecimalField,
	FieldError,
	PasswordField,
	PickerField,
	SearchField,
	SelectField,
	TextField,
} from "./Field";
export { GroupedList, INITIAL_ROW_COUNT } from "./GroupedList";
export { Icon, IconTile } from "./Icon";
export { Divider, GradientFill, Inline, Stack } from "./Layout";
export { ActionSheet, OptionSheet } from "./OptionSheet";
export { Overlay, OverlayHost } from "./Overlay";
export { Pill } from "./Pill";
export { ProgressBar, Skeleton, Spinner } from "./Progress";
export { CheckboxRow, DetailRow, Row, SwitchRow } from "./Row";
export { ActionBar, Screen } from "./Screen";
export { SegmentedControl } from "./SegmentedControl";
export { ConfirmDialog, Sheet } from "./Sheet";
export {
	EmptyState,
	ErrorState,
	NoAccessState,
	OfflineState,
	QueryState,
	StaleDataNotice,
} from "./States";
export { Figure, Text } from "./Text";
export { createThemedStyles, useTheme } from "./theme";
export { Touchable } from "./Touchable";
export { useRefreshControl } from "./useRefreshControl";
export { useSnackbar } from "./useSnackbar";
