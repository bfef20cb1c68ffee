const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const { ARCHIVE_ADDRESS } = require('./catalogue/address.js')
const forwardArchive = require('./scripts/forwardArchive.cjs')

const config = getDefaultConfig(__dirname)
config.server.enhanceMiddleware = (middleware) => forwardArchive(ARCHIVE_ADDRESS, middleware)

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
