import Config from 'react-native-config';

/** The values that the build took from `phone.env`, and the phone's language. */
export function readSettings() {
  if (!Config.API_URL) {
    throw new Error('This build has no API_URL. See docs/phone.md.');
  }
  return {
    apiUrl: Config.API_URL,
    mapboxToken: Config.MAPBOX_TOKEN,
    sentryDsn: Config.SENTRY_DSN,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
