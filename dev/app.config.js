const productionConfig = require("../app.config.js");

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, "web"],
  web: { output: "single", favicon: productionConfig.icon },
};
