import { readFile } from "node:fs/promises";
import { printable } from "@vanwarden/contract";
import {
  findNodeAtLocation,
  getNodePath,
  getNodeValue,
  type JSONPath,
  type Node,
  type ParseError,
  parseTree,
  printParseErrorCode,
} from "jsonc-parser";
import { decode } from "whatwg-encoding";
import { z } from "zod";
import { reasonOf } from "../../platform/database/errors";
import { OperatorError } from "../../platform/process/operator-error";
import { type Wiring, wiringSchema } from "../../protocols/teltonika/wiring";

type Mistake = { offset: number; sentence: string };

const SYNTAX: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  PropertyNameExpected: "a name in double quotes is missing",
  ValueExpected: "a value is missing",
  ColonExpected: "a colon is missing",
  CommaExpected: "a comma is missing before this",
  CloseBraceExpected: "a closing } is missing",
  CloseBracketExpected: "a closing ] is missing",
  EndOfFileExpected: "everything must stand inside one pair of { }",
  UnexpectedEndOfString: "a closing quote is missing",
};

function describeSyntax(text: string, { offset, length, error }: ParseError): Mistake {
  const found = printable(text.slice(offset, offset + Math.min(length, 40)));
  const problem =
    SYNTAX[printParseErrorCode(error)] ??
    `${found} is no number, and no plain text in straight double quotes`;
  return { offset, sentence: `This is not JSON: ${problem}` };
}

/** JSON lets the second of two equal names win, which would drop the first without a word. */
function findRepeatedNames({ type, children = [] }: Node): Mistake[] {
  const names = type === "object" ? children.map((property) => property.children?.[0]?.value) : [];
  const repeated = children
    .filter((_, n) => n < names.length && names.indexOf(names[n]) < n)
    .map((property) => ({
      offset: property.offset,
      sentence: `${z.core.toDotPath(getNodePath(property.children?.[1] ?? property))} is given twice`,
    }));
  return [...repeated, ...children.flatMap(findRepeatedNames)];
}

function describeIssue(root: Node, issue: z.core.$ZodIssue): Mistake[] {
  const path = issue.path as JSONPath;
  const at = (place: JSONPath, problem: string) => {
    const node = findNodeAtLocation(root, place) ?? findNodeAtLocation(root, place.slice(0, -1));
    const sentence = `${z.core.toDotPath(place) || "The file"} ${problem}`;
    return { offset: node?.offset ?? 0, sentence };
  };
  if (issue.code === "unrecognized_keys")
    return issue.keys.map((key) => at([...path, key], `is not a known name: ${issue.message}`));

  const node = findNodeAtLocation(root, path);
  if (node?.children) return [at(path, issue.message)];
  return [at(path, `is ${node ? JSON.stringify(node.value) : "missing"}, but ${issue.message}`)];
}

function parseWiring(text: string): Wiring | Mistake[] {
  const offset = text.search(/[\uFFFD\0]/);
  if (offset >= 0) return [{ offset, sentence: "This is not UTF-8, so save the file as that" }];

  const errors: ParseError[] = [];
  const root = parseTree(text, errors, { allowTrailingComma: true });
  // Those after the first mostly follow from it.
  if (!root || errors.length > 0)
    return errors.slice(0, 1).map((first) => describeSyntax(text, first));

  const { data, error } = wiringSchema.safeParse(getNodeValue(root));
  const issues = error?.issues.flatMap((issue) => describeIssue(root, issue)) ?? [];
  const mistakes = [...findRepeatedNames(root), ...issues];
  return data && mistakes.length === 0 ? data : mistakes;
}

/** Reads JSON that may have comments and trailing commas. Each mistake is named with its place. */
export async function readWiringFile(file: string): Promise<Wiring> {
  const bytes = await readFile(file).catch((error) => {
    throw new OperatorError(`${file} can't be read (${reasonOf(error)}).`);
  });
  // Text that was copied from a web page is indented with no-break spaces.
  const text = decode(bytes, "UTF-8").replace(/\p{Zs}/gu, " ");
  const parsed = parseWiring(text);
  if (!Array.isArray(parsed)) return parsed;

  const sentences = parsed
    .sort((a, b) => a.offset - b.offset)
    .map(({ offset, sentence }) => {
      const lines = text.slice(0, offset).split(/\r\n?|\n/);
      return `${file}, line ${lines.length}, column ${Number(lines.at(-1)?.length) + 1}: ${sentence}.`;
    });
  throw new OperatorError(sentences.join("\n"));
}
