import { createContext, useContext } from "react";
import type { Copy } from "./copy";

export const CopyContext = createContext<Copy | null>(null);

export function useCopy(): Copy {
  const copy = useContext(CopyContext);
  if (!copy) throw new Error("No language has been chosen above this component.");
  return copy;
}
