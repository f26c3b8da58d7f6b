const TESTS = "/__tests__/";
const app = (...layers) => `^mobile-app/(${layers.join("|")})/`;

const rule = (name, comment, from, to) => ({
  name,
  comment,
  severity: "error",
  from: { path: from, pathNot: TESTS },
  to,
});

/** A folder imports only from the lines above its own. */
const SERVER_LAYERS = [
  ["platform"],
  ["geo"],
  ["watch"],
  ["access"],
  ["mail"],
  ["alerts"],
  ["events", "trips", "trends"],
  ["state"],
  ["alarms", "commands", "settings"],
  ["limits", "timers", "theft", "erasure", "units"],
  ["people"],
  ["rentals"],
  ["downloads"],
  ["vehicles", "accounts", "live", "protocols/native", "protocols/teltonika", "protocols/osmand"],
  ["entry"],
];
const server = (...folders) => `^server/src/((${folders.join("|")})/|paths.ts)`;

const serverLayerRules = SERVER_LAYERS.flatMap((folders, line) =>
  folders.map((folder) =>
    rule(
      "server-layers",
      "A lower layer is read and tested without those on top.",
      `^server/src/${folder}/`,
      {
        path: "^server/(?!node_modules/)",
        pathNot: server(folder, ...SERVER_LAYERS.slice(0, line).flat()),
      },
    ),
  ),
);

module.exports = {
  forbidden: [
    rule("no-cycles", "Modules in a cycle can't be read or tested apart.", ".", { circular: true }),
    rule("imports-resolve", "It names a file or package that is not there.", ".", {
      couldNotResolve: true,
    }),
    rule(
      "stand-ins-stay-home",
      "A release must work with these folders deleted.",
      "^(contract|server|mobile-app)/",
      { path: `^(dev|test|bench)/|${TESTS}` },
    ),
    rule(
      "own-dependencies-only",
      "Each part must install from its own package.json.",
      "^(contract/src|server/src|mobile-app)/",
      {
        path: "^node_modules/",
        dependencyTypes: ["npm-no-pkg", "npm-unknown", "npm-dev"],
      },
    ),
    rule("contract-stands-alone", "It runs on the phone and on the server.", "^contract/src/", {
      pathNot: "^contract/src/|^node_modules/zod/",
    }),
    rule("server-knows-no-app", "They meet in the contract only.", "^server/", {
      path: "^mobile-app/",
    }),
    rule("app-knows-no-server", "They meet in the contract only.", "^mobile-app/", {
      path: "^server/",
    }),
    ...serverLayerRules,
    rule("server-folders-have-a-layer", "Add a new folder to SERVER_LAYERS.", "^server/", {
      path: "^server/src/",
      pathNot: server(...SERVER_LAYERS.flat()),
    }),
    rule(
      "watch-is-pure",
      "The same input must give the same step anywhere.",
      "^server/src/watch/",
      {
        pathNot: "^server/src/(watch/|geo/(distance|fix))|^contract/",
      },
    ),
    rule(
      "protocols-use-the-port",
      "They store and send through `units/` alone.",
      "^server/src/protocols/",
      {
        path: "^server/src/",
        pathNot: [
          "^server/src/(protocols/|platform/|geo/accuracy|units/(unit-port|registry|tracker-registry))",
          "^server/src/watch/(observation|tracker/(equipment|tracker-record))",
        ],
      },
    ),
    rule(
      "trip-rules-are-pure",
      "The same fixes must give the same trips anywhere.",
      "^server/src/trips/rules/",
      {
        path: "^server/",
        pathNot: "^server/src/(trips/rules/|geo/(distance|fix))",
      },
    ),
    rule("domain-is-plain", "Its logic is tested without React or a phone.", app("domain"), {
      pathNot: `${app("domain")}|^contract/`,
    }),
    rule("words-are-plain", "Any layer may put something into words.", app("i18n"), {
      path: "^mobile-app/",
      pathNot: app("i18n", "domain"),
    }),
    rule(
      "adapters-serve-ports",
      "An adapter knows its port and its library.",
      app("infrastructure"),
      { path: "^mobile-app/", pathNot: app("infrastructure", "domain") },
    ),
    rule(
      "adapters-are-handed-in",
      "Only an entry chooses them, so that another can choose stand-ins.",
      "^mobile-app/(?!infrastructure/|index)",
      {
        path: [
          app("infrastructure"),
          "^node_modules/(axios|socket.io-client|react-native-maps|@sentry)/",
          "^node_modules/(expo-(notifications|secure-store|sharing|file-system)|.*/netinfo)/",
        ],
      },
    ),
    rule("data-knows-no-screens", "Hooks serve any screen.", app("composition"), {
      path: app("components", "screens", "navigation"),
    }),
    rule("design-system-is-generic", "It knows no vehicle and no copy.", app("design-system"), {
      path: "^(mobile-app|contract)/",
      pathNot: app("design-system"),
    }),
    rule("components-take-props", "Screens fetch, navigate and wire them.", app("components"), {
      path: [
        app("composition", "screens", "navigation"),
        "^node_modules/(@react-navigation|@tanstack/react-query)/",
      ],
    }),
    {
      name: "no-folder-cycles-in-the-app",
      comment: "Folders in a cycle can't be changed apart.",
      severity: "error",
      scope: "folder",
      from: { path: "^mobile-app/components/[^/]+$" },
      to: { circular: true },
    },
    rule("screens-are-leaves", "Hooks and parts serve any screen.", app("screens/(hooks|parts)"), {
      path: "^mobile-app/screens/[^/]+-screen",
    }),
    rule("screens-know-no-navigators", "Navigators are made of them.", app("screens"), {
      path: app("navigation"),
    }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(server/dist|mobile-app/(android|ios|dist))/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["module", "main", "types"],
    },
  },
};
