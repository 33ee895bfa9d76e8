import { createWidget } from "expo-widgets";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { timelineOf } from "../../rules/widget";
import { darkPalette, lightPalette } from "../../utils/palette";
import { faceOf, WIDGET_NAME } from "./face";
import IosWidget from "./IosWidget";

const palettes = mapValues(
  { light: lightPalette, dark: darkPalette },
  (palette) => pick(palette, ["card", "ink", "muted", "green"]),
);

export const show = (snapshot, now) =>
  createWidget(WIDGET_NAME, IosWidget).updateTimeline(
    timelineOf(snapshot, now).map((moment) => ({
      date: new Date(moment.at),
      props: { face: faceOf(snapshot, moment), palettes },
    })),
  );

/** iOS never asks: it plays the timeline. */
export const onRequest = () => {};
