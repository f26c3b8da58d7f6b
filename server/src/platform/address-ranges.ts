import { BlockList, isIP } from "node:net";

export const PRIVATE_RANGES = [
  "127.0.0.0/8",
  "10.0.0.0/8",
  "172.16.0.0/12",
  "192.168.0.0/16",
  "::1/128",
  "fc00::/7",
];

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|::1)$/i.test(host);

const familyOf = (address: string) => (isIP(address) === 4 ? "ipv4" : "ipv6");

/** An address or a range in CIDR form, or null when it is neither. */
export function toRange(text: string): string | null {
  const [, address = "", prefix] = /^([^/%]+)(?:\/(\d{1,3}))?$/.exec(text) ?? [];
  const bits = familyOf(address) === "ipv4" ? 32 : 128;
  const length = Number(prefix ?? bits);
  return isIP(address) && length <= bits ? `${address}/${length}` : null;
}

/** An IPv4 range also holds its addresses as an IPv6 listener sees them. */
export function isInRanges(address: string, ranges: string[]): boolean {
  const list = new BlockList();
  for (const [first = "", length] of ranges.map((range) => range.split("/")))
    list.addSubnet(first, Number(length), familyOf(first));
  return list.check(address, familyOf(address));
}
