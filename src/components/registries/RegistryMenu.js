import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClaimsReveal } from '../../hooks/useClaimsReveal';
import { useRegistryActions } from '../../hooks/useRegistryActions';
import { isActiveRegistry } from '../../utils/registries';
import OverflowMenu from '../OverflowMenu';

const RegistryMenu = ({ registry }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const revealClaims = useClaimsReveal();
  const { hideClaims, archiveRegistry, unarchiveRegistry, deleteRegistry } = useRegistryActions(registry);
  const isActive = isActiveRegistry(registry);
  const openScreen = (name) => navigation.navigate(name, { registryId: registry.id });

  return (
    <OverflowMenu
      actions={[
        { icon: 'pencil-outline', label: t('menu.edit'), onPress: () => openScreen('RegistryEditor') },
        registry.hideClaims
          ? { icon: 'eye-outline', label: t('menu.reveal'), onPress: () => revealClaims(registry) }
          : { icon: 'eye-off-outline', label: t('menu.keepSurprise'), onPress: hideClaims },
        { icon: 'account-multiple-outline', label: t('menu.coOwner'), onPress: () => openScreen('CoOwner') },
        isActive && {
          icon: 'baby-face-outline',
          label: registry.birthDate ? t('menu.editAnnouncement') : t('menu.announce'),
          onPress: () => openScreen('BirthAnnouncement'),
        },
        isActive
          ? { icon: 'archive-outline', label: t('menu.archive'), onPress: archiveRegistry }
          : { icon: 'archive-arrow-up-outline', label: t('menu.unarchive'), onPress: unarchiveRegistry },
        { icon: 'trash-can-outline', label: t('menu.delete'), isDestructive: true, onPress: deleteRegistry },
      ]}
    />
  );
};

export default RegistryMenu;
