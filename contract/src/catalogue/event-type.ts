import type { Permission } from "../access";

export type EventType = {
  /** A Material Design icon's name. */
  icon: string;
  en: string;
  de: string;
  /** In an urgent category, but no cause of an alarm: a warning, a fault or an all-clear. */
  calm?: true;
  /** Only those with this permission learn of it, in any way. */
  needs?: Permission;
};

export type EventTypes = Record<number, EventType>;
