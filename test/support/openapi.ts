import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";
import { OPENAPI_FILE } from "../../dev/openapi/describe-api";

export const published = JSON.parse(readFileSync(OPENAPI_FILE, "utf8"));

export const operations = Object.fromEntries(
  Object.values(published.paths)
    .flatMap(Object.values)
    .map((operation) => [operation.operationId, operation]),
);

const ajv = addFormats(new Ajv({ strict: true, allErrors: true, keywords: ["components"] }));

function mismatch(what, schema, value) {
  if (!schema) return [`${what} is not described`];
  const key = hash("sha1", JSON.stringify(schema));
  if (!ajv.getSchema(key)) ajv.addSchema({ ...schema, components: published.components }, key);
  return ajv.validate(key, value) ? [] : [ajv.errorsText(ajv.errors, { dataVar: what })];
}

/** What docs/openapi.json holds against a request. */
export function requestMismatches(name, { id, body, query, idempotencyKey }) {
  const { parameters, requestBody } = operations[name];
  const given = { id, "Idempotency-Key": idempotencyKey, ...query };
  const names = new Set([
    ...Object.keys(given).filter((key) => given[key] !== undefined),
    ...parameters.filter(({ required }) => required).map((each) => each.name),
  ]);
  return [
    ...[...names].flatMap((key) =>
      mismatch(key, parameters.find((each) => each.name === key)?.schema, given[key]),
    ),
    ...(body || requestBody
      ? mismatch("body", requestBody?.content["application/json"].schema, body)
      : []),
  ];
}

/** What docs/openapi.json holds against an answer. */
export function answerMismatches(name, { status, headers, body }) {
  const described = operations[name].responses[status];
  const type = headers.get("Content-Type")?.split(";")[0];
  const schema = described?.content ? described.content[type]?.schema : described && { const: "" };
  return mismatch(`answer ${status}`, schema, body);
}
