const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const { ARCHIVE_ADDRESS } = require('./catalogue/archive/address.js')
const forwardArchive = require('./scripts/forwardArchive.cjs')

const config = getDefaultConfig(__dirname)
config.server.enhanceMiddleware = (middleware) => forwardArchive(ARCHIVE_ADDRESS, middleware)
// A module is evaluated when it is first used, so that launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
