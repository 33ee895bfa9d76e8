import "expo-router/entry";
import { syncInBackground } from "./services/startup/background";

syncInBackground();
