import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { hasReachedRegistryLimit, isActiveRegistry, isAwaitingBirth } from '../../utils/registries';
import AppButton from '../AppButton';
import AppFab from '../AppFab';
import EmptyView from '../EmptyView';
import ScrollContent from '../ScrollContent';
import ArchivedRegistries from './ArchivedRegistries';
import ChecklistPrompt from './ChecklistPrompt';
import InvitationCard from './InvitationCard';
import RegistryCard from './RegistryCard';
import ThanksPrompt from './ThanksPrompt';

/** The loaded content of the Registries screen, with its FAB. */
const RegistryList = () => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const registries = useAccountState((state) => state.registries);
  const invitations = useAccountState((state) => state.invitations);
  const isAtLimit = useAccountState(hasReachedRegistryLimit);
  const refreshControl = useRefreshControl(useAccountActions().refresh);
  const [activeRegistries, archivedRegistries] = partition(registries, isActiveRegistry);
  const hasSeveralActive = activeRegistries.length > 1;

  const handleCreate = () => {
    if (!isAtLimit) return navigation.navigate('RegistryEditor');
    navigation.navigate('Upgrade', { isRegistryLimitReached: true, returnTo: { name: 'RegistryEditor' } });
  };

  return (
    <>
      <ScrollContent hasFab={activeRegistries.length > 0} refreshControl={refreshControl}>
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        {registries.length === 0 && (
          <EmptyView
            illustration="logo"
            isCompact={invitations.length > 0}
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={{
              variant: invitations.length > 0 ? 'text' : 'primary',
              label: t('home.createFirst'),
              onPress: handleCreate,
            }}
          />
        )}
        {activeRegistries.map((registry) => (
          <RegistryCard key={registry.id} registry={registry} />
        ))}
        {registries.some(isAwaitingBirth) && <ChecklistPrompt />}
        {activeRegistries.map((registry) => (
          <ThanksPrompt key={registry.id} registry={registry} hasTitle={hasSeveralActive} />
        ))}
        {archivedRegistries.length > 0 && <ArchivedRegistries registries={archivedRegistries} />}
        {registries.length > 0 && !hasSeveralActive && (
          <AppButton variant="text" icon="plus" label={t('newRegistry')} onPress={handleCreate} />
        )}
      </ScrollContent>
      {hasSeveralActive && <AppFab label={t('newRegistry')} onPress={handleCreate} />}
      {activeRegistries.length === 1 && (
        <AppFab
          label={t('addItem')}
          onPress={() => navigation.navigate('ItemEditor', { registryId: activeRegistries[0].id })}
        />
      )}
    </>
  );
};

export default RegistryList;
