import "expo-router/entry";
import { syncInBackground } from "./services/background";

syncInBackground();
