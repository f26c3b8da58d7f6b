import express, { type RequestHandler, Router } from "express";
import type { Context } from "../../platform/context";
import { batchEach } from "../../platform/database/batcher";
import { createFairQueue } from "../../platform/fair-queue";
import { MAX_BODY_KIB } from "../../platform/http/answer-failure";
import { Refusal } from "../../platform/http/refusal";
import { findSerialsByKeys } from "../../units/tracker-registry";
import type { TrackerPort } from "../../units/unit-port";
import type { Equipment } from "../../watch/tracker/equipment";
import { readPosition } from "./read-position";
import { readRequest } from "./read-request";

const PATH = "/osmand";
const TRACKERS_STORED_AT_ONCE = 800;

export const POSITION_ONLY: Equipment = {
  staysConnected: false,
  measures: [],
  zones: [],
  hasGasContact: false,
  outputs: [],
};

/** Takes positions in the OsmAnd protocol. The id is the tracker's key, so no request is ever logged. */
export function createOsmandEndpoint({ db, clock }: Context, port: TrackerPort): Router {
  const findSerial = batchEach(findSerialsByKeys.bind(null, db));
  const inTurn = createFairQueue(TRACKERS_STORED_AT_ONCE);

  const take: RequestHandler = async ({ url, body = "" }, response) => {
    const arrivedMs = clock.now();
    const { id, positions } = readRequest(url.replace(/^[^?]*/, ""), body.trim());
    // A phone's keyboard adds capitals and spaces.
    const serial = await findSerial(id.replace(/\s/g, "").toLowerCase());
    if (!serial) throw new Refusal("unauthorized", "The id must be the tracker's key.");

    const records = positions.map((position) => readPosition(position, arrivedMs));
    await inTurn(serial, () => port.storeRecords(serial, records));
    response.end();
  };

  const readBody = express.text({ limit: MAX_BODY_KIB * 1024, type: () => true });
  return Router().get(PATH, take).post(PATH, readBody, take);
}
