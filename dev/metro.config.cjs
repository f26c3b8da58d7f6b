const { getDefaultConfig } = require("expo/metro-config");
const phone = require("../mobile-app/metro.config.cjs");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phone.transformer.getTransformOptions;

module.exports = config;
