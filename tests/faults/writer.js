// Usage: node writer <folder> <first step>. Runs the app's commands until killed, and prints each that resolves.
import { writeSync } from "node:fs";
import clock from "../../services/device/clock";
import * as answers from "../../services/commands/answers";
import * as decisions from "../../services/commands/decisions";
import * as items from "../../services/commands/items";
import { read } from "../../services/db/connection";
import { one } from "../../services/db/rows";
import { disk } from "../support/doubles/fileSystem";
import { stepAt } from "./steps";

const COMMANDS = { ...answers, ...items, ...decisions };

const write = async (firstStep) => {
  // A tiny cache spills pages into the file before the commit, so a kill leaves it half written.
  await read((db) => db.execAsync("PRAGMA cache_size = 1"));
  const category = await read((db) => one(db, "SELECT id FROM categories"));
  const fields = {
    title: "Lamp",
    priceMinor: 100,
    currency: "USD",
    categoryId: category.id,
    cooldownMinutes: 1440,
  };

  for (let number = firstStep; ; number++) {
    const { command, id, argument } = stepAt(number);
    await COMMANDS[command](
      command === "stashItem" ? { ...fields, id } : id,
      argument,
    );
    writeSync(1, `${number}\n`);
  }
};

const [folder, firstStep] = process.argv.slice(2);
disk.root = folder;
// Time stands still, so that each Undo stays open across a kill.
clock.now = () => Date.UTC(2027, 0, 6);
write(Number(firstStep));
