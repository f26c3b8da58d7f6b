import { type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const BEFORE = "    super.onCreate(null)";
const FORGET_OLD_TAP = `    if (savedInstanceState != null) intent?.removeExtra("google.message_id")\n`;

/**
 * Android restores a killed app with the tap that first started it, and hands over the new tap
 * second. expo-notifications keeps only the first, and knows a tap by this extra.
 */
const withFreshPushTap: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const source = mod.modResults.contents.replace(FORGET_OLD_TAP, "");
    if (!source.includes(BEFORE)) throw new Error(`MainActivity has no ${BEFORE.trim()}.`);
    mod.modResults.contents = source.replace(BEFORE, FORGET_OLD_TAP + BEFORE);
    return mod;
  });

export default withFreshPushTap;
