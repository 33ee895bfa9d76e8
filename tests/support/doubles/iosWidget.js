// expo-widgets' native side. The layout runs in the library's own widget runtime, as on a phone.
import { execFileSync } from "node:child_process";
import vm from "node:vm";
import once from "lodash/once";
import appConfig from "../../../app.json";

// What the library's own build puts in place of these packages.
const STUBS = {
  expo: "expo",
  "expo-modules-core": "expo-modules-core",
  react: "react",
  "react/jsx-runtime": "jsx-runtime",
  "react-native": "react-native",
};
const VIEWS = ["HStackView", "VStackView", "SpacerView", "TextView"];

const [, { widgets }] = appConfig.expo.plugins.find(
  ([name]) => name === "expo-widgets",
);

const runtime = once(() => {
  const source = execFileSync("node_modules/.bin/esbuild", [
    "node_modules/expo-widgets/bundle/index.ts",
    "--bundle",
    "--format=cjs",
    "--jsx=automatic",
    "--tsconfig-raw={}",
    ...["expo", "expo-modules-core", "react*"].map(
      (name) => `--external:${name}`,
    ),
  ]);
  const context = vm.createContext({
    __DEV__: false,
    require: (name) =>
      name in STUBS ? require(`expo-widgets/bundle/${STUBS[name]}-stub`) : {},
  });
  vm.runInContext(String(source), context);
  return context;
});

export const iosWidget = {
  layout: null,
  timeline: [],
  isBroken: false,
  writes: 0,
  reset: () =>
    Object.assign(iosWidget, {
      layout: null,
      timeline: [],
      isBroken: false,
      writes: 0,
    }),
};

// UserDefaults aborts the app on a value that is not a property list.
const requirePropertyList = (value) => {
  if (value === null || value === undefined || typeof value === "function") {
    throw new Error(`Attempt to insert non-property list object ${value}`);
  }
  if (typeof value === "object")
    Object.values(value).forEach(requirePropertyList);
};

export const createWidget = (name, layout) => {
  if (!widgets.some((widget) => widget.name === name))
    throw new Error(`No widget named ${name}`);
  if (typeof layout !== "string")
    throw new Error('The layout lacks the "widget" directive');
  iosWidget.layout = layout;
  return {
    updateTimeline: (entries) => {
      if (iosWidget.isBroken) throw new Error("The app group is unavailable");
      const timeline = entries.map(({ date, props }) => ({
        timestamp: date.getTime(),
        props,
      }));
      requirePropertyList(timeline);
      iosWidget.timeline = timeline;
      iosWidget.writes++;
    },
  };
};

const flatten = (node) => {
  if (!VIEWS.includes(node?.type))
    throw new Error(`Unable to get the view for ${node?.type}`);
  return [node, ...[node.props.children ?? []].flat().flatMap(flatten)];
};

const modifier = ({ props }, type) =>
  props.modifiers.find(({ $type }) => $type === type);

/** Draws the entry that iOS would show at `now`, or its placeholder when there is none. */
export const drawIosWidget = ({ size, scheme, now }) => {
  const entry = iosWidget.timeline.findLast(
    ({ timestamp }) => timestamp <= now,
  );
  const environment = {
    widgetFamily: { small: "systemSmall", medium: "systemMedium" }[size],
    colorScheme: scheme,
  };
  vm.runInContext(`__expoWidgetLayout = (${iosWidget.layout})`, runtime());
  const nodes = flatten(
    runtime().__expoWidgetRender(entry?.props ?? {}, environment),
  );
  const texts = nodes.filter(({ type }) => type === "TextView");
  return {
    texts: texts.map(({ props }) => props.text),
    colors: texts.map((node) => modifier(node, "foregroundStyle").style.color),
    background: modifier(nodes[0], "containerBackground").style.color,
    url: modifier(nodes[0], "widgetURL")?.url,
  };
};
