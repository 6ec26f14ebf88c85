import { registerRootComponent } from 'expo';
import App from './App';
import { readAppConfig } from './src/config/appConfig';
import { createBilling } from './src/services/billing';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createPush } from './src/services/push';

const { apiUrl, bugsnagApiKey } = readAppConfig();

const services = {
  // First, because Bugsnag reads NetInfo at start, and NetInfo probes a third party until it is configured.
  ...createDeviceServices(),
  crashReporter: createCrashReporter({ apiKey: bugsnagApiKey }),
  billing: createBilling(),
  push: createPush(),
};

const NidelleApp = () => <App apiUrl={apiUrl} services={services} />;

registerRootComponent(NidelleApp);
