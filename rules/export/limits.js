// What a restore takes. The app holds its own files to the same, so it restores whatever it writes.
import { t } from "../../utils/i18n";
import Refusal from "../Refusal";

export const MAX_MEGABYTES = { records: 100, photo: 10, backup: 4000 };

export const refuseFile = (cause, values) => {
  throw new Refusal(t(`data.badFile.${cause}`, values));
};

export const fits = (part, bytes) => bytes <= MAX_MEGABYTES[part] * 2 ** 20;

export const checkSize = (part, bytes) => {
  if (!fits(part, bytes))
    refuseFile(`tooLarge.${part}`, { limit: MAX_MEGABYTES[part] });
};
