export const BUS_CHANNEL = "vanwarden";

export type BusMessage = [topic: string, payload: unknown];
export type Subscription = [topic: string, receive: (payload: unknown) => void];

/** One kind of message between server processes, typed for those who send it and those who hear it. */
export function topic<Payload>(name: string) {
  return {
    message: (payload: Payload): BusMessage => [name, payload],
    subscription: (receive: (payload: Payload) => void): Subscription => [
      name,
      (payload) => receive(payload as Payload),
    ],
  };
}
