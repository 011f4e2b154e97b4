// babel-preset-expo inlines process.env.EXPO_OS, adds the worklets plugin and transforms `export * as`.
module.exports = {presets: ['babel-preset-expo']};
