export { AppText } from './base/app-text.component';
export { Icon, type IconName } from './base/icon.component';
export { IconDisc } from './base/icon-disc.component';
export { Logo } from './base/logo.component';
export { Touchable } from './base/touchable.component';
export { Button } from './buttons/button.component';
export { Chip, ChipGroup } from './buttons/chip.component';
export {
  IconButton,
  type IconButtonProps,
} from './buttons/icon-button.component';
export { PillButton } from './buttons/pill-button.component';
export { SegmentedControl } from './buttons/segmented-control.component';
export { TextButton } from './buttons/text-button.component';
export { Badge, BadgeGroup } from './data/badge.component';
export { Meter } from './data/meter.component';
export { OverlayPill } from './data/overlay-pill.component';
export { ScoreBadge } from './data/score-badge.component';
export { ScoreRing } from './data/score-ring.component';
export { type Stat, StatRow } from './data/stat-row.component';
export { AppErrorBoundary } from './feedback/app-error-boundary.component';
export { Banner } from './feedback/banner.component';
export { EmptyState } from './feedback/empty-state.component';
export {
  ErrorState,
  LoadingState,
  QueryContent,
} from './feedback/query-content.component';
export { showToast, ToastHost } from './feedback/toast.component';
export { DateField } from './fields/date-field.component';
export { Field } from './fields/field.component';
export { FormTextField } from './fields/form-text-field.component';
export { SearchField } from './fields/search-field.component';
export { TextField } from './fields/text-field.component';
export { Card, Divider, ListCard, ListCardItem } from './layout/card.component';
export { ListRow } from './layout/list-row.component';
export { Screen, type ScreenScrollRef } from './layout/screen.component';
export { Section, SectionLabel } from './layout/section.component';
export { SettingRow, ToggleRow } from './layout/setting-row.component';
export {
  type ChoiceOption,
  ChoiceSheet,
} from './sheets/choice-sheet.component';
export { ConfirmSheet } from './sheets/confirm-sheet.component';
export { DiscardChangesGuard } from './sheets/discard-changes.component';
export { FormSheet } from './sheets/form-sheet.component';
export { Sheet } from './sheets/sheet.component';
export { SheetProvider } from './sheets/sheet-provider.component';
export { ScreenList } from './layout/screen-list.component';
export { CardNotes } from './layout/card-notes.component';
