// By name, since `export *` would make the app build every schema as it starts.

export { type Permission, permits, type Role, roleSchema } from "./access";
export {
  accountDeletionSchema,
  type Credentials,
  credentialsSchema,
  emailSchema,
  forgotPasswordSchema,
  MAIL_CODE,
  mailCodeSchema,
  type PasswordReset,
  type ProfileChange,
  passwordChangeSchema,
  passwordResetSchema,
  profileChangeSchema,
  type Registration,
  registrationSchema,
  type Session,
  type User,
  userSchema,
} from "./account";
export { roundAge } from "./age";
export {
  ALARM_CODES,
  type Alarm,
  alarmClosingSchema,
  CAUSE_KINDS,
  type CauseKind,
  causeKindOf,
  type OpenAlarm,
  openAlarmSchema,
  type TimelineEntry,
} from "./alarm";
export {
  type AlertChoices,
  type AlertChoicesChange,
  allowsNotifyLevel,
  DEFAULT_ALERT_CHOICES,
  type NotifyLevel,
  type NotifyMatrix,
  notifyLevelOf,
  notifyLevelSchema,
  notifyMatrixSchema,
} from "./alert-choices";
export { type Capabilities, type Measure, NATIVE_CAPABILITIES } from "./capabilities";
export {
  EVENT_CATALOGUE,
  type EventCode,
  eventTitle,
  eventTypeOf,
  mayKnowOf,
  TRACKER_CODES,
  WATCH_CODES,
} from "./catalogue";
export { isSerious } from "./catalogue/serious-events";
export { zoneEventCodes } from "./catalogue/zone-codes";
export {
  type Command,
  type CommandParams,
  type CommandRequest,
  type CommandType,
  commandSchema,
  commandTypeSchema,
  HEATER_MINUTES,
} from "./command";
export {
  ARMS_INTO,
  COMMAND_TIMEOUT_MS,
  type CommandRefusal,
  type CommandSituation,
  findRefusal,
  isDoneAtOnce,
  isOpenCommand,
  queueWaitMs,
  takesCommand,
} from "./command-rules";
export { COUNTRY_CODES, countryName, countrySchema } from "./country";
export type { CsvOptions } from "./csv";
export {
  categoryOfCode,
  EVENT_CATEGORIES,
  type EventCategory,
  type EventExport,
  type EventPage,
  type EventQuery,
  type EventSource,
  eventPageSchema,
  isUrgent,
  type VehicleEvent,
  vehicleEventSchema,
} from "./event";
export { describeDetail, type EventDetail, LIMIT_CODES } from "./event-detail";
export { FAILURE_STATUS, type Failure, type FailureCode, failureSchema } from "./failure";
export {
  findSpanProblem,
  GRANTS_PER_VEHICLE,
  type Grant,
  type GrantQuery,
  type GrantRole,
  INVITATION_LIFE_MS,
  type Invitation,
  type NewGrant,
  newGrantSchema,
  PERMISSION_TO_GRANT,
  type SpanProblem,
} from "./grant";
export {
  type HeaterTimer,
  type HeaterTimerChange,
  isFailedTimerStart,
  mayChangeTimer,
  type NewHeaterTimer,
  type SkipReason,
  TIMER_CODES,
  TIMER_LIMITS,
} from "./heater-timer";
export {
  CODE_ALPHABET,
  CODE_LENGTH,
  findInvitationCode,
  groupCode,
  invitationLink,
  isInvitationLink,
} from "./invitation-code";
export { LANGUAGES, type Language, languageOfTag } from "./language";
export {
  batteryLimitAt,
  changedLimits,
  DEFAULT_LIMITS,
  LIMIT_NAMES,
  type LimitName,
  type Limits,
  limitsSchema,
  takesLimit,
  temperatureLimitsCross,
} from "./limits";
export type { LiveMessages } from "./live";
export {
  addressOf,
  conversionsOf,
  METRIC,
  type MeasurementSystem,
  type MetricKind,
  measured,
  measurementSystemSchema,
} from "./measurement";
export type { Person } from "./person";
export { type Coordinates, PLACES_PER_REQUEST, type Place, placeSchema } from "./place";
export { type Device, PUSH_CHANNELS, type PushPayload, pushPayloadSchema } from "./push";
export { PAGE_SIZE, type TimeRange } from "./query";
export {
  DEFAULT_SPEED_LIMIT_KMH,
  type NewRental,
  newRentalSchema,
  type OpenRental,
  RENTAL_OVERDUE,
  type Rental,
  type RentalChange,
  type RentalExport,
  type RentalName,
  type RentalPeriod,
  rentalSchema,
  rentalStatus,
  rentalTimeProblems,
  type Statement,
} from "./rental";
export {
  type AnyRouteInput,
  type DownloadRoute,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
  type RouteWith,
  routePath,
  successStatus,
} from "./route-types";
export { ROUTES, type RouteSpec } from "./routes";
export {
  concernsUnit,
  DEFAULT_SETTINGS,
  SETTING_RANGES,
  type Settings,
  type SettingsChange,
  type SettingValues,
  settingsChangeSchema,
  settingsInForce,
  settingsSchema,
  type UnitSettings,
  unitSettingsSchema,
} from "./settings";
export {
  createStateListeners,
  MEASURED_FIELDS,
  type SmallState,
  type SmallStateMessages,
  toSmallState,
  toWholeState,
} from "./small-states";
export {
  type AlarmCause,
  type ArmMode,
  BATTERY_LOW_V,
  ERASED_POSITION,
  EXCEEDED_LIMITS,
  type ExceededLimit,
  GUARD_LIMITS,
  isOffline,
  OFFLINE_AFTER_MS,
  type Reading,
  readingSchema,
  type VehicleState,
  vehicleStateSchema,
  voltageScale,
} from "./state";
export type { SteppedRange } from "./stepped-range";
export {
  LONGEST_TEMPORARY_MODE_MS,
  permitsTemporaryMode,
  SWELL_CODES,
  TEMPORARY_MODE_CODES,
  type TemporaryMode,
  type TemporaryModeKind,
  temporaryModeSchema,
} from "./temporary-mode";
export { cardDigits, printable, typedLine } from "./text";
export { THEFT_LINK_DAYS, type TheftLink } from "./theft-link";
export { DAY_MS, HOUR_MS, instantSchema, MINUTE_MS, SECOND_MS, toInstant } from "./time";
export type { TrendHour, TrendMeasure } from "./trend";
export {
  pastPositionSchema,
  type TrackPoint,
  type Trip,
  type TripExport,
  type TripFilter,
  type TripPage,
  type TripSummary,
  tripPageSchema,
  tripSchema,
} from "./trip";
export {
  MAX_FRAME_BYTES,
  MAX_UNACKNOWLEDGED,
  type ServerFrame,
  UNIT_LINK_PATH,
  type UnitFrame,
  unitFrameSchema,
} from "./unit-link";
export {
  compileReportParts,
  type Report,
  type ReportedEvent,
  type ReportedFix,
  type ReportedState,
} from "./unit-report";
export {
  type Fittings,
  type NewVehicle,
  newVehicleSchema,
  unitSerialSchema,
  type Vehicle,
  vehicleChangeSchema,
  vehicleSchema,
} from "./vehicle";
export {
  additionalZonesOf,
  type NamedZone,
  type Zone,
  type ZoneKind,
  type ZoneState,
  zoneKindSchema,
  zoneName,
  zoneSchema,
  zonesBlockingArming,
} from "./zone";
