// Hermes lacks Intl.PluralRules, which i18next needs as soon as it loads.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createDevice } from './src/services/createDevice';

const device = createDevice();

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Root);
