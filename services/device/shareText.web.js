import { setStringAsync } from "expo-clipboard";

export const shareText = async (text) => {
  if (navigator.share) {
    // Closing the sheet rejects, and is no failure.
    return navigator.share({ text }).catch((error) => {
      if (error.name !== "AbortError") throw error;
    });
  }
  if (!(await setStringAsync(text))) throw new Error("The clipboard refused");
  return "copied";
};
