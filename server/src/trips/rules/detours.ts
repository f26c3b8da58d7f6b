import { MINUTE_MS } from "@vanwarden/contract";
import { type Fix, isReachable, type MaybeJump } from "../../geo/fix";

const JUMP_BACK_WITHIN_MS = MINUTE_MS;

/** Holds back the fixes after a jump. If the track soon jumps back, they were never driven. */
export type Detour = { from: Fix | null; fixes: (Fix & MaybeJump)[] };

type Emit = (fix: Fix & MaybeJump) => void;

export function emptyDetour(): Detour {
  return { from: null, fixes: [] };
}

export function releaseDetour(detour: Detour, emit: Emit): void {
  for (const fix of detour.fixes.splice(0)) {
    detour.from = fix;
    emit(fix);
  }
}

export function skipDetours(detour: Detour, fix: Fix & MaybeJump, emit: Emit): void {
  if (fix.jump && detour.from && isReachable(detour.from, fix)) {
    detour.fixes = [{ ...fix, jump: undefined }];
  } else {
    detour.fixes.push(fix);
  }
  const [first = fix] = detour.fixes;
  if (!first.jump || fix.t - first.t > JUMP_BACK_WITHIN_MS) releaseDetour(detour, emit);
}
