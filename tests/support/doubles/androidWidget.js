// react-native-android-widget's native module. The library's own JavaScript builds the trees.
import appConfig from "../../../app.json";

const WIDTHS = { small: 150, medium: 320 };

const [, { widgets }] = appConfig.expo.plugins.find(
  ([name]) => name === "react-native-android-widget",
);

export const androidWidget = {
  drawn: {},
  isBroken: false,
  writes: 0,
  reset: () =>
    Object.assign(androidWidget, { drawn: {}, isBroken: false, writes: 0 }),
};

const flatten = (node) => [node, ...node.children.flatMap(flatten)];

const requireDrawable = ({ type, props }) => {
  if (type === "TextWidget" && typeof props.text !== "string") {
    throw new Error(`Value for text cannot be cast to String: ${props.text}`);
  }
  for (const color of [props.color, props.backgroundColor].filter(Boolean)) {
    if (!/^#([\dA-F]{2}){3,4}$/i.test(color))
      throw new Error(`Unknown color ${color}`);
  }
};

/** The home screen holds one widget of each size, and its width serves as its id. */
export const AndroidWidget = {
  getWidgetInfo: async (widgetName) => {
    if (androidWidget.isBroken) throw new Error("The launcher is unavailable");
    androidWidget.writes++;
    if (!widgets.some(({ name }) => name === widgetName)) return [];
    return Object.values(WIDTHS).map((width) => ({
      widgetName,
      widgetId: width,
      width,
      height: 150,
    }));
  },
  drawWidgetById: (config, _name, id) => {
    [config.light, config.dark].flatMap(flatten).forEach(requireDrawable);
    androidWidget.drawn[id] = config;
  },
};

export const drawAndroidWidget = ({ size, scheme }) => {
  const root = androidWidget.drawn[WIDTHS[size]][scheme];
  const texts = flatten(root).filter(({ type }) => type === "TextWidget");
  return {
    texts: texts.map(({ props }) => props.text),
    colors: texts.map(({ props }) => props.color),
    background: root.props.backgroundColor,
    url:
      root.props.clickAction === "OPEN_URI" && root.props.clickActionData.uri,
    spoken: root.props.accessibilityLabel,
  };
};
