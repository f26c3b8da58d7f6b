import * as contract from "@vanwarden/contract";
import { z } from "zod";
import { namedSchemas, toJsonSchema } from "./json-schema";

const { FAILURE_STATUS, failureSchema, ROUTES, successStatus } = contract;

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

const INTRODUCTION = `Times are ISO 8601 with an offset, and are answered in UTC. \`from\` is inclusive and \`to\` exclusive. Ignore fields that you don't know. What the caller may not see answers 404, and what their role does not allow 403.

Live updates come over socket.io on the same address, with \`auth: {token}\`. \`state:update\`, \`event:new\`, \`command:update\`, \`settings:update\`, \`vehicle:update\` and \`profile:update\` each carry the whole VehicleState, Event, Command, Settings, Vehicle or User, and \`vehicle:removed\` carries \`{vehicleId}\`. \`grants:update\` carries nothing, and tells an owner or manager to list the grants again. Missed messages are not replayed, so refetch on every connect. docs/live-updates.md says which states may wait, and how to get them small.`;

const json = (schema: z.ZodType) => ({ "application/json": { schema: toJsonSchema(schema) } });

function parametersIn(place: "path" | "query" | "header", fields: z.ZodType = z.object()) {
  const { properties = {}, required = [] } = toJsonSchema(fields);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function failuresOf(spec: contract.RouteSpec) {
  const { needs } = spec;
  const hasId = spec.path.includes(":id");
  const general: Record<string, unknown> = {
    invalid: spec.body ?? spec.query,
    too_large: spec.body,
    unauthorized: !spec.open,
    forbidden: hasId && needs && needs !== "sign_in" && !contract.permits("guest", needs),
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

function describeRoute(operationId: string, spec: contract.RouteSpec) {
  const { path, summary, body, query, answer, download } = spec;
  const file = download ? { [download]: { schema: { type: "string" } } } : undefined;
  const key = z.object({ "Idempotency-Key": z.string().min(1).max(200).optional() });
  return {
    operationId,
    summary,
    security: spec.open ? [] : [{ token: [] }],
    parameters: [
      ...parametersIn("path", path.includes(":id") ? z.object({ id: z.uuid() }) : undefined),
      ...parametersIn("query", query),
      ...parametersIn("header", spec.repeatable && key),
    ],
    requestBody: body && { required: true, content: json(body) },
    responses: {
      [successStatus(spec)]: { description: "Done", content: answer ? json(answer) : file },
      ...failuresOf(spec),
    },
  };
}

export function describeApi() {
  const paths: Record<string, object> = {};
  for (const [name, spec] of Object.entries(ROUTES)) {
    const path = spec.path.replace(":id", "{id}");
    paths[path] = { ...paths[path], [spec.method]: describeRoute(name, spec) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Vanwarden phone API", version: "1.0.0", description: INTRODUCTION },
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      schemas: namedSchemas(),
    },
    paths,
  };
}
