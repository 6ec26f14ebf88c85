import { useEffect, useState } from 'react';
import { createSessionStore } from '../store/createSessionStore';
import { useServices } from './ServicesContext';
import { SessionContext } from './SessionContext';

const SessionProvider = ({ apiUrl, children }) => {
  const services = useServices();
  const [session] = useState(() => createSessionStore({ apiUrl, services }));

  useEffect(() => {
    session.actions.restoreSession();
    return session.dispose;
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
};

export default SessionProvider;
