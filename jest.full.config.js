// Every test on both presets, and the random tests at full length.
process.env.FULL_TESTS = "1";

module.exports = require("./jest.config");
