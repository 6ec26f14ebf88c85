import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { createRef, use, useImperativeHandle } from 'react';
import App from '../../App';
import { SessionContext } from '../../src/context/SessionContext';
import { createTestServices } from './createTestServices';
import { generateClientAddress } from './serverApi';

const SessionHandle = ({ ref }) => {
  const session = use(SessionContext);
  useImperativeHandle(ref, () => session);
  return null;
};

/**
 * Renders the whole app, with its real stores, against the test server. It starts signed in if `owner` (from
 * `createOwner`) is given. `services` replaces some of the stand-ins, and `settings` are those of the dev menu.
 */
export async function renderApp({ owner, services: serviceOverrides, settings: settingOverrides } = {}) {
  axios.defaults.headers.common['X-Forwarded-For'] = generateClientAddress();
  const { settings, ...defaults } = createTestServices(settingOverrides);
  const services = { ...defaults.services, ...serviceOverrides };
  const sessionRef = createRef();

  await render(
    <App apiUrl={process.env.TEST_API_URL} services={services}>
      <SessionHandle ref={sessionRef} />
    </App>,
  );
  if (owner) await act(() => sessionRef.current.actions.openSession(owner.session));

  return {
    services,
    settings,
    setOffline: (isForcedOffline) => act(() => settings.setState({ isForcedOffline })),
  };
}

/** Waits for the control, then presses it. Unlike `fireEvent`, this does not wait for an async handler. */
export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Waits for the field, then replaces its text. */
export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
