import { useLayoutEffect, useRef } from "react";
import { fieldsToFollow } from "@/domain/edits";

/** When a live update changes what is saved, moves the fields that the user has left alone. */
export function useFollowSaved<Values extends object>(
  typed: Values,
  saved: Values,
  move: (name: keyof Values & string) => void,
): void {
  const before = useRef(saved);
  useLayoutEffect(() => {
    const names = fieldsToFollow(typed, before.current, saved);
    before.current = saved;
    for (const name of names) move(name);
  });
}
