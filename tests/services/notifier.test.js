// The real Notifier, through expo-notifications' own JavaScript.
import { Platform } from "react-native";
import { decideItem } from "../../services/commands/decisions";
import { changeSettings } from "../../services/commands/settings";
import Notifier from "../../services/notifier";
import { sync, syncEffects } from "../../services/sync";
import { seed } from "../support/data";
import { resetSystem, system } from "../support/doubles/notifications";
import { DAY, HOUR, START } from "../support/time";

jest.mock("../../services/notifier", () => jest.requireActual("../../services/notifier"));
