import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";
import { darkPalette, lightPalette } from "../../utils/palette";
import AndroidWidget from "./AndroidWidget";
import { faceOf, WIDGET_NAME } from "./face";

export const show = (snapshot, now) => {
  const face = faceOf(snapshot, { at: now, countsDown: true });
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: ({ width }) => ({
      light: <AndroidWidget face={face} colors={lightPalette} width={width} />,
      dark: <AndroidWidget face={face} colors={darkPalette} width={width} />,
    }),
  });
};

/** Android asks every 30 minutes, and when a widget is added or resized. */
export const onRequest = registerWidgetTaskHandler;
