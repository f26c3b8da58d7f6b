import type { Server } from "node:http";
import { SECOND_MS } from "@vanwarden/contract";
import { measured, signedOut, toPhones } from "../access/topics";
import { profileChanged } from "../accounts/users";
import { createPhoneFeed } from "../live/phone-feed";
import { openPhoneSockets } from "../live/phone-sockets";
import { grantsChanged } from "../people/announce-grants";
import { startJob } from "../platform/jobs";
import { readVehiclesByIds } from "../vehicles/read-vehicles";
import type { Pools } from "./open-pools";

/** The phones' sockets, and the messages that they are sent. */
export function servePhones(pools: Pools, http: Server, browserOrigins: string[]) {
  const sockets = openPhoneSockets(pools.phones, http, browserOrigins);
  const feed = createPhoneFeed(
    { urgent: pools.feed, gathered: pools.phones },
    sockets,
    readVehiclesByIds,
  );
  // An alarm must not be the first to find that this connection has died.
  const checkFeed = () => pools.feed.db.query("SELECT");
  const checking = startJob(pools.feed.log, "read for phones", 10 * SECOND_MS, checkFeed);

  return {
    checkFeed,
    setLive: sockets.setLive,
    subscriptions: [
      toPhones.subscription(feed.onMessage),
      measured.subscription(feed.onMeasured),
      profileChanged.subscription((user) => sockets.of([user.id]).emit("profile:update", user)),
      grantsChanged.subscription(({ userId }) => sockets.of([userId]).emit("grants:update")),
      signedOut.subscription(({ sessionId }) => sockets.signOut(sessionId)),
    ],
    stop() {
      sockets.close();
      return checking.stop();
    },
  };
}
