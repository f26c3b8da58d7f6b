import type {
  CommandParams,
  CommandRefusal,
  CommandRequest,
  CommandType,
} from "@vanwarden/contract";
import type { Question } from "@/design-system";

type Request = [type: CommandType, params?: CommandParams, question?: Question];

/** How a component sends the commands of one vehicle. */
export type CommandSender = {
  underWay: CommandRequest | null;
  /** Why the vehicle can't take the command last tried, for as long as that holds. */
  refusal: (CommandRefusal & { dismiss(): void }) | null;
  /** No command but an urgent one can be sent just now. */
  blocked: boolean;
  send(...request: Request): void;
  buttonFor(...request: Request): {
    label: string;
    busy: boolean;
    disabled: boolean;
    onPress(): void;
  };
};
