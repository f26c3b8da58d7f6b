export function differences<Values extends object>(a: Values, b: Values) {
  return (Object.keys(a) as (keyof Values & string)[]).filter((name) => a[name] !== b[name]);
}

export function pick<Values>(values: Values, names: (keyof Values)[]): Partial<Values> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
}

/** The fields of a form that follow when the saved values change: those that the user has left alone. */
export function fieldsToFollow<Values extends object>(typed: Values, before: Values, now: Values) {
  return differences(now, before).filter((name) => typed[name] === before[name]);
}
