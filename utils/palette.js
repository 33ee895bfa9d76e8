// Colour tokens for the app and the widgets. Every text colour has 4.5:1 on the grounds it is used on.
const shared = {
  accent: "#01BF62",
  onAccent: "#05261A",
  amberFill: "#F59E0B",
  onScrim: "#FFFFFF",
};

export const lightPalette = {
  ...shared,
  card: "#FFFFFF",
  page: "#F1F3F5",
  ink: "#2D3748",
  muted: "#5B6472",
  green: "#00753C",
  greenTint: "#E3F8EC",
  amber: "#92560A",
  amberTint: "#FEF3DC",
  scrim: "#585E6A",
  redFill: "#EF4444",
  red: "#C62828",
  track: "#E5E7EB",
  edge: "#7C8594",
  pressed: "rgba(45, 55, 72, 0.12)",
  toast: "#2D3748",
  onToast: "#FFFFFF",
  toastAction: "#3DDC8C",
};

export const darkPalette = {
  ...shared,
  card: "#363636",
  page: "#1F1F1F",
  ink: "#F3F4F6",
  muted: "#AEB4BE",
  green: "#3DDC8C",
  greenTint: "#12402A",
  amber: "#FBBF24",
  amberTint: "#453413",
  scrim: "#111111",
  redFill: "#F87171",
  red: "#FCA5A5",
  track: "#4B5154",
  edge: "#8B929C",
  pressed: "rgba(243, 244, 246, 0.14)",
  toast: "#F3F4F6",
  onToast: "#1F1F1F",
  toastAction: "#00753C",
};
