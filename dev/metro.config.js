const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root, Fast Refresh ignores src/.
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Metro's asset endpoint stands in for the host of the help videos, so the repository holds each file once.
const rewriteExpoUrl = config.server.rewriteRequestUrl;
config.server.rewriteRequestUrl = (url) =>
  rewriteExpoUrl(url.replace(/^\/help\/([\w-]+\.mp4)$/, '/assets/?unstable_path=../assets/help/$1'));

module.exports = config;
