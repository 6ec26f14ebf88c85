import { registerRootComponent } from 'expo';
import App from './App';
import { readAppConfig } from './src/config/appConfig';
import { createBilling } from './src/services/billing';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createPush } from './src/services/push';

const { apiUrl, bugsnagApiKey } = readAppConfig();

const services = {
  crashReporter: createCrashReporter({ apiKey: bugsnagApiKey }),
  billing: createBilling(),
  push: createPush(),
  ...createDeviceServices({ apiUrl }),
};

const NidelleApp = () => <App apiUrl={apiUrl} services={services} />;

registerRootComponent(NidelleApp);
