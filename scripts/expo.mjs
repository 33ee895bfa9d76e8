// Runs the Expo CLI with no account, telemetry or downloads.
import { createRequire } from "node:module";

process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS ??= "1";

createRequire(import.meta.url)("expo/bin/cli");
