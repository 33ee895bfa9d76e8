// The pure modules that must give the same results on the phone's engine.
const { readdirSync } = require("node:fs");

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(".js"))
    .map((name) => `${folder}/${name.replaceAll("\\", "/")}`);

module.exports = [
  ...filesIn("rules"),
  ...filesIn("utils"),
  "services/autofill/extractProduct.js",
];
