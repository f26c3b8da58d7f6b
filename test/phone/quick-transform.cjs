const { transformSync } = require("esbuild");

// Babel takes a minute over the libraries. Only React Native's Flow needs it.
exports.process = (source, sourcefile, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile,
    loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? "jsx",
    format: "cjs",
    sourcemap: !sourcefile.includes("node_modules"),
    jsx: "automatic",
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
