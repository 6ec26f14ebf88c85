import Constants from 'expo-constants';

export function readAppConfig() {
  const { apiUrl, bugsnag } = Constants.expoConfig.extra;
  if (!apiUrl) throw new Error('API_URL was not set when the app was built');
  return { apiUrl, bugsnagApiKey: bugsnag.apiKey };
}
