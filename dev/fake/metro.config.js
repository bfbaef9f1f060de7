module.exports = require("../../frontend/metro.shared")(__dirname);
