const { createBabelConfig } = require("../config/create-babel-config");

module.exports = (api) => createBabelConfig(api, __dirname);
