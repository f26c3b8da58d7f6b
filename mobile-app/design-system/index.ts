// By name, since a star export would run its module as the app starts.
export { ActionButton, type ActionProps, type ActionState } from "./atoms/action-button";
export { AppText } from "./atoms/app-text";
export { Icon, type IconName } from "./atoms/icon";
export { IconBadge } from "./atoms/icon-badge";
export { Column, Row } from "./atoms/layout";
export { LevelBar } from "./atoms/level-bar";
export { Panel } from "./atoms/panel";
export { Pill } from "./atoms/pill";
export type { Quantity } from "./atoms/quantity-text";
export { Spinner } from "./atoms/spinner";
export { Stripes } from "./atoms/stripes";
export { Tappable } from "./atoms/tappable";
export { TextButton } from "./atoms/text-button";
export { Toggle } from "./atoms/toggle";
export { useFontsReady } from "./fonts";
export { nearestIndex } from "./molecules/chart-geometry";
export { CheckRow } from "./molecules/check-row";
export { ConfirmProvider, type Question, useConfirm } from "./molecules/confirm";
export { closeDialogs, Dialog } from "./molecules/dialog";
export { EmptyState } from "./molecules/empty-state";
export { Field } from "./molecules/field";
export { GuardedButton } from "./molecules/guarded-button";
export { HoldButton } from "./molecules/hold-button";
export { LevelTile } from "./molecules/level-tile";
export { LineChart } from "./molecules/line-chart";
export { BadgeRow, DetailRow, IconLine, LinkRow } from "./molecules/list-rows";
export { Notice, type NoticeProps, type Problem, ProblemNotice } from "./molecules/notice";
export { FormOutcome, FormScroll, Page, PageScroll, type PullToRefresh } from "./molecules/page";
export { SegmentedButtons } from "./molecules/segmented-buttons";
export { SnackbarProvider, useSnackbar } from "./molecules/snackbar";
export { StatusRow } from "./molecules/status-row";
export { StepSlider, type StepSliderProps } from "./molecules/step-slider";
export { TextField, type TextFieldProps } from "./molecules/text-field";
export { TitleBar, type TitleBarProps } from "./molecules/title-bar";
export { GroupHeading, TitledPanel } from "./molecules/titled-panel";
export { ValueTile } from "./molecules/value-tile";
export { createThemedStyles, SchemeContext, useColors, useScheme, useThemedStyles } from "./theme";
export {
  ICON_SIZE,
  OPACITY,
  RADIUS,
  SCHEMES,
  SIZE,
  SPACING,
  type Tone,
  TYPOGRAPHY,
} from "./tokens";
export { InViewContext, useAnnouncement } from "./use-announcement";
export { usePressGuard } from "./use-press-guard";
