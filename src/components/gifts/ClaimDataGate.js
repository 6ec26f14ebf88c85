import { useTranslation } from 'react-i18next';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';
import { useClaimsReveal } from '../../hooks/useClaimsReveal';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import ScrollContent from '../ScrollContent';
import SkeletonList from '../SkeletonList';

const OFFLINE_ERROR = { code: 'network_error' };

/** Renders `children` once the registry has claim data. Until then it offers the reveal, then waits for the claims. */
const ClaimDataGate = ({ registry, skeletonHeights, children }) => {
  const { t } = useTranslation('gifts');
  const { refresh } = useAccountActions();
  const error = useAccountState((state) => (state.isOnline ? state.loadError : OFFLINE_ERROR));
  const revealClaims = useClaimsReveal();

  if (registry.hasClaimData) return children;
  if (registry.hideClaims) {
    return (
      <ScrollContent>
        <EmptyView
          illustration="gift"
          title={t('surprise.title')}
          message={t('surprise.message')}
          action={{
            label: t('surprise.action'),
            icon: 'gift-open-outline',
            onPress: () => revealClaims(registry),
          }}
        />
      </ScrollContent>
    );
  }
  if (error) return <ErrorView error={error} onRetry={refresh} />;
  return <SkeletonList heights={skeletonHeights} />;
};

export default ClaimDataGate;
