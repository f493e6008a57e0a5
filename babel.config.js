module.exports = {
  // Told the version of @babel/runtime, Babel imports its helpers instead of copying them into every module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: '^7.25.0' }],
  ],
  // zod ships `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
