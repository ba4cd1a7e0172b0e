const { copyPdfFiles } = require("../scripts/copyPdfFiles.js");

// The dev entry has a public folder of its own.
copyPdfFiles(__dirname);

module.exports = require("../metro.config.cjs");
