import { registerRootComponent } from 'expo';
import App from '../App';
import { createDevServices, getDevApiUrl } from './createDevServices';
import { createDevSettings } from './devSettings';
import DevMenu from './DevMenu';

const apiUrl = getDevApiUrl();
const settings = createDevSettings();
const services = createDevServices(settings);

const DevApp = () => (
  <App apiUrl={apiUrl} services={services}>
    <DevMenu apiUrl={apiUrl} settings={settings} />
  </App>
);

registerRootComponent(DevApp);
