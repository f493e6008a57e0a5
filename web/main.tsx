import './configureZod';
import './styles/firstPage.css';
import './styles/global.css';
import { createClient } from '@molaro/client/createClient';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { reloadAfterDeploy } from './routes/reloadAfterDeploy';
import { createStore } from './state/store';
import { followOtherTabs, tokenStore } from './state/tokenStore';

const { store, persistor } = createStore();
const client = createClient({
  apiUrl: window.location.origin,
  clock: { now: () => new Date() },
  deviceLocale: navigator.language,
  tokenStore,
  store,
  saveState: persistor.flush,
});
followOtherTabs(client.session);
reloadAfterDeploy();

const root = document.getElementById('root');
if (!root) {
  throw new Error('index.html has no #root element');
}
createRoot(root).render(
  <App client={client} store={store} persistor={persistor} />,
);
