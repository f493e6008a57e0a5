import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { ignoreClicksAfterDrags } from './device/ignoreClicksAfterDrags';
import { createPreviewDevice } from './device/previewDevice';

const device = createPreviewDevice({ apiUrl: location.origin });

function Preview() {
  return <App device={device} />;
}

ignoreClicksAfterDrags();
AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
