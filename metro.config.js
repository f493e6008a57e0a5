const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Other libraries `require` these while we import them, which would bundle two builds of each.
const ALWAYS_AS_MODULES = ['react-hook-form', 'redux'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        ALWAYS_AS_MODULES.includes(name)
          ? { ...context, isESMImport: true }
          : context,
        name,
        platform,
      ),
  },
});

// Sentry stamps each bundle with the id by which a report finds its source map.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
