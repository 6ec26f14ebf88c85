import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CoOwnerRemovalButton from '../components/coOwner/CoOwnerRemovalButton';
import InvitationForm from '../components/coOwner/InvitationForm';
import OwnerList from '../components/coOwner/OwnerList';
import EmptyView from '../components/EmptyView';
import FormContent from '../components/FormContent';
import MissingScreen from '../components/MissingScreen';
import Notice from '../components/Notice';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useAccountActions, useAccountState } from '../hooks/useAccount';
import { useLiveRegistry } from '../hooks/useLiveRegistry';
import { openRegistryScreen } from '../navigation/openScreen';
import { getOwnerName } from '../utils/registries';

const CoOwnerScreen = ({ navigation, route }) => {
  const { t } = useTranslation('share', { keyPrefix: 'coOwner' });
  const { registryId } = route.params;
  const registry = useLiveRegistry(registryId);
  const userId = useAccountState((state) => state.user.id);
  const isOnline = useAccountState((state) => state.isOnline);
  const { removeCoOwner, revokeInvitation } = useAccountActions();
  // Keeps MissingScreen from showing while this screen closes.
  const [isLeaving, setIsLeaving] = useState(false);

  const header = <ScreenHeader isModal title={t('title')} />;
  if (!registry) return isLeaving ? <ScreenLayout header={header} /> : <MissingScreen />;

  async function leaveRegistry() {
    setIsLeaving(true);
    await removeCoOwner(registryId);
    openRegistryScreen(navigation, 'Registries');
  }

  function getRemoval() {
    if (registry.invitedEmail) {
      return { kind: 'revoke', otherName: registry.invitedEmail, action: () => revokeInvitation(registryId) };
    }
    const otherOwner = registry.owners.find((owner) => owner.id !== userId);
    if (!otherOwner) return null;
    const otherName = getOwnerName(otherOwner);
    if (registry.creatorId !== userId) return { kind: 'leave', otherName, action: leaveRegistry };
    return { kind: 'remove', otherName, action: () => removeCoOwner(registryId) };
  }

  const removal = getRemoval();
  return (
    <ScreenLayout header={header}>
      <FormContent>
        <View>
          <EmptyView isCompact illustration="twoEggs" title={t('heading')} message={t('explanation')} />
        </View>
        {!isOnline && <Notice tone="neutral" icon="cloud-off-outline" message={t('offline')} />}
        {removal ? (
          <>
            <OwnerList registry={registry} userId={userId} />
            <CoOwnerRemovalButton title={registry.title} {...removal} />
          </>
        ) : (
          <InvitationForm registryId={registryId} />
        )}
      </FormContent>
    </ScreenLayout>
  );
};

export default CoOwnerScreen;
