import { account } from "./account";
import { alarms } from "./alarms";
import { alertChoices } from "./alert-choices";
import { alerts } from "./alerts";
import { apply } from "./apply";
import { commands } from "./commands";
import { common } from "./common";
import { dashboard } from "./dashboard";
import { equipment } from "./equipment";
import { erasure } from "./erasure";
import { events } from "./events";
import { failures } from "./failures";
import { fields } from "./fields";
import { fleet } from "./fleet";
import { limits } from "./limits";
import { mail } from "./mail";
import { map } from "./map";
import { people } from "./people";
import { pin } from "./pin";
import { rentals } from "./rentals";
import { settings } from "./settings";
import { theft } from "./theft";
import { timers } from "./timers";
import { tracker } from "./tracker";
import { trends } from "./trends";
import { trips } from "./trips";
import { zones } from "./zones";

// No plural forms: Hermes has no Intl.PluralRules.
export const en = {
  ...account,
  ...alertChoices,
  ...alarms,
  ...alerts,
  ...apply,
  ...commands,
  ...common,
  ...dashboard,
  ...equipment,
  ...erasure,
  ...events,
  ...failures,
  ...fields,
  ...fleet,
  ...mail,
  ...limits,
  ...map,
  ...pin,
  ...rentals,
  ...people,
  ...settings,
  ...theft,
  ...timers,
  ...tracker,
  ...trends,
  ...trips,
  ...zones,
};
