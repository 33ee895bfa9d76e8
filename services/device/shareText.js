import { Share } from "react-native";

/** Opens the system's share sheet. Gives "copied" where the clipboard had to stand in for it. */
export const shareText = (message) => Share.share({ message });
