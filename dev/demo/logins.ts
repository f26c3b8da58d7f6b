const password = "open-road-2027";

export const DEMO_LOGINS = {
  owner: { email: "owner@example.com", password, displayName: "Demo owner" },
  rental: { email: "rental@example.com", password, displayName: "Demo rental desk" },
  empty: { email: "new@example.com", password, displayName: "New account" },
};
