const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// Without the repository root, edits in src/ never reload.
config.watchFolders = [path.resolve(__dirname, '..')];

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
