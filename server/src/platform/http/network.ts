import ipaddr from "ipaddr.js";

/** Who a caller is, for limits: an IPv4 address, or the /64 of which one IPv6 subscriber has all. */
export function networkOf(ip = ""): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
