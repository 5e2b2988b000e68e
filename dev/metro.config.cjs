const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Without the repository root, Metro ignores edits under src/.
config.watchFolders = [path.dirname(__dirname)];
// Each screenshot of a test run would otherwise trigger a refresh.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]test-results[\\/]/,
].flat();

module.exports = config;
