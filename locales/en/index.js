import common from "./common";
import stash from "./stash";
import form from "./form";
import item from "./item";
import worthIt from "./worthIt";
import reflection from "./reflection";
import decide from "./decide";
import notifications from "./notifications";
import weekly from "./weekly";
import progress from "./progress";
import share from "./share";
import pro from "./pro";
import spending from "./spending";
import settings from "./settings";
import widget from "./widget";

export default {
  common,
  stash,
  form,
  item,
  worthIt,
  reflection,
  decide,
  notifications,
  weekly,
  progress,
  share,
  pro,
  spending,
  settings,
  widget,
};
