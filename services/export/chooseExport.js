import { readExport } from "../../rules/export/readExport";
import { withPickedFile } from "./files";

const nextTick = () => new Promise((resolve) => setTimeout(resolve));

/** The checked records of an export file that the user picks, or null if they cancel. */
export const chooseExport = (onProgress) =>
  withPickedFile((file) =>
    readExport(file, (fraction) => {
      onProgress?.(fraction);
      return nextTick();
    }),
  );
