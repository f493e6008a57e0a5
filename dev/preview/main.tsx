import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { createPreviewDevice } from './device/previewDevice';

const device = createPreviewDevice({ apiUrl: location.origin });

function Preview() {
  return <App device={device} />;
}

AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
