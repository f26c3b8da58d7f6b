import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import * as contract from "@vanwarden/contract";
import { z } from "zod";

const { FAILURE_STATUS, failureSchema, ROUTES, successStatus } = contract;

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

// Parts come before what holds them, or they would take on the nullability of their first use.
const NAMED_SCHEMAS = {
  Zone: contract.zoneSchema,
  Place: contract.placeSchema,
  Command: contract.commandSchema,
  VehicleState: contract.vehicleStateSchema,
  Vehicle: contract.vehicleSchema,
  Event: contract.vehicleEventSchema,
  Settings: contract.settingsSchema,
  User: contract.userSchema,
  Failure: failureSchema,
};

const INTRODUCTION = `Times are ISO 8601 with an offset, and are answered in UTC. \`from\` is inclusive and \`to\` exclusive. Ignore fields that you don't know. What belongs to another account answers 404.

Live updates come over socket.io on the same address, with \`auth: {token}\`. \`state:update\`, \`event:new\`, \`command:update\`, \`settings:update\` and \`vehicle:update\` each carry the whole VehicleState, Event, Command, Settings or Vehicle, and \`vehicle:removed\` carries \`{vehicleId}\`. Missed messages are not replayed, so refetch on every connect.`;

const json = (schema: z.ZodType) => ({ "application/json": { schema } });

function failuresOf(spec: contract.RouteSpec): RouteConfig["responses"] {
  const hasId = spec.path.includes(":id");
  const general: Record<string, unknown> = {
    invalid: spec.body ?? spec.query,
    too_large: spec.body,
    unauthorized: !spec.open,
    not_found: hasId,
    unavailable: true,
  };
  const possible = Object.entries(FAILURE_STATUS).filter(
    ([code]) => general[code] || spec.failures?.some((own) => own === code),
  );
  return Object.fromEntries(
    possible.map(([, status]) => {
      const codes = possible.filter(([, other]) => other === status).map(([code]) => `\`${code}\``);
      return [status, { description: codes.join(", "), content: json(failureSchema) }];
    }),
  );
}

function describeRoute([operationId, spec]: [string, contract.RouteSpec]) {
  const { method, path, summary, body, query, answer, download } = spec;
  const file = download ? { [download]: { schema: z.string() } } : undefined;
  const route: RouteConfig = {
    operationId,
    method,
    summary,
    path: path.replace(":id", "{id}"),
    security: spec.open ? [] : [{ token: [] }],
    request: {
      query,
      params: path.includes(":id") ? z.object({ id: z.uuid() }) : undefined,
      headers: spec.repeatable && z.object({ "Idempotency-Key": z.string().max(200).optional() }),
      body: body && { required: true, content: json(body) },
    },
    responses: {
      [successStatus(spec)]: { description: "Done", content: answer ? json(answer) : file },
      ...failuresOf(spec),
    },
  };
  return { type: "route", route } as const;
}

export function describeApi() {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS))
    z.globalRegistry.add(schema, { ...schema.meta(), id });
  return new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "token",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.values(NAMED_SCHEMAS).map((schema) => ({ type: "schema", schema }) as const),
    ...Object.entries(ROUTES).map(describeRoute),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Vanwarden phone API", version: "1.0.0", description: INTRODUCTION },
  });
}
