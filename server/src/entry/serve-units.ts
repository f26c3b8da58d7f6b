import { toUnit } from "../access/topics";
import { openNativeGateway } from "../protocols/native/gateway";
import { createOsmandEndpoint } from "../protocols/osmand/endpoint";
import { openTeltonikaGateway } from "../protocols/teltonika/gateway";
import type { StepContext } from "../state/step-unit";
import { createConnectedUnits } from "../units/connected-units";
import { installationChanged } from "../units/tracker-registry";
import { createUnitServices } from "../units/unit-services";

type StoreReports = Parameters<typeof createUnitServices>[1];

/** Every protocol, and the units that are connected through them. Nothing listens yet. */
export function serveUnits(context: StepContext, storeReports: StoreReports) {
  const connected = createConnectedUnits(createUnitServices(context, storeReports));
  const native = openNativeGateway(context, connected);
  const teltonika = openTeltonikaGateway(context, connected);
  return {
    connected,
    native,
    teltonika,
    osmand: createOsmandEndpoint(context, connected),
    subscriptions: [
      toUnit.subscription(connected.onMessage),
      installationChanged.subscription(({ imei }) => teltonika.reload(imei)),
    ],
    catchUp() {
      teltonika.reload();
      return connected.catchUp();
    },
    stop: () => Promise.all([native.close(), teltonika.close()]),
  };
}
