const { withGradleProperties } = require('expo/config-plugins')

const KEY = 'AsyncStorage_db_size_in_MB'

/** Two catalogues fit Android's default of 6 MB today. This leaves room for the archive to grow. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY)
    mod.modResults = [...others, { type: 'property', key: KEY, value: '80' }]
    return mod
  })
