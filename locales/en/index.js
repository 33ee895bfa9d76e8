import common from "./common";
import data from "./data";
import decide from "./decide";
import extension from "./extension";
import form from "./form";
import item from "./item";
import kept from "./kept";
import notifications from "./notifications";
import onboarding from "./onboarding";
import patterns from "./patterns";
import price from "./price";
import pro from "./pro";
import progress from "./progress";
import reflection from "./reflection";
import settings from "./settings";
import share from "./share";
import spending from "./spending";
import stash from "./stash";
import ui from "./ui";
import weekly from "./weekly";
import widget from "./widget";
import worthIt from "./worthIt";

export default {
  common,
  data,
  decide,
  extension,
  form,
  item,
  kept,
  notifications,
  onboarding,
  patterns,
  price,
  pro,
  progress,
  reflection,
  settings,
  share,
  spending,
  stash,
  ui,
  weekly,
  widget,
  worthIt,
};
