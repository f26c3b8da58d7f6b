const password = "open-road-2027";

export const DEMO_LOGINS = {
  owner: { email: "owner@example.com", password, displayName: "Demo owner" },
  rental: { email: "rental@example.com", password, displayName: "Demo rental desk" },
  partner: { email: "partner@example.com", password, displayName: "Demo partner" },
  staff: { email: "staff@example.com", password, displayName: "Demo staff" },
  guest: { email: "guest@example.com", password, displayName: "Demo guest" },
  empty: { email: "new@example.com", password, displayName: "New account" },
};
