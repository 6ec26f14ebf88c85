import { useSessionState } from '../hooks/useSession';
import GradientBackground from './GradientBackground';
import LostChangesNotice from './LostChangesNotice';
import SyncBanner from './sync/SyncBanner';

/** The frame of every screen. `children` is one scrolling part or state view, and optionally an AppFab. */
const ScreenLayout = ({ header, children }) => {
  const isSignedIn = useSessionState((state) => state.status === 'signedIn');
  return (
    <GradientBackground>
      {isSignedIn && <SyncBanner />}
      {isSignedIn && <LostChangesNotice />}
      {header}
      {children}
    </GradientBackground>
  );
};

export default ScreenLayout;
