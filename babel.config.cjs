// Metro defers an import until its first use, but not a default import. These libraries are made
// of those, and launch would evaluate all that they have.
const LAZY_LIBRARIES = /node_modules[\\/](react-native-web|@react-navigation)[\\/]/

module.exports = (api) => {
  api.cache(true)
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    overrides: [
      {
        test: (file = '') => LAZY_LIBRARIES.test(file),
        plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
      },
    ],
  }
}
