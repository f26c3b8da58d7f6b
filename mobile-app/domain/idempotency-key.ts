/** Lets the server tell a repeated request from a new one. Hermes has no `crypto`. */
export function newIdempotencyKey(): string {
  return `${Date.now()}-${Math.random()}`;
}
