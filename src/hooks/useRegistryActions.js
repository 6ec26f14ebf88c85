import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { hasReachedRegistryLimit } from '../utils/registries';
import { useAccountActions, useAccountState } from './useAccount';

/** The changes of state that the registry's menu and notices offer, each with its confirmation and feedback. */
export function useRegistryActions({ id, title, creatorId, ownerIds }) {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { updateRegistry, deleteRegistry } = useAccountActions();
  const isUpgradeRequired = useAccountState(
    (state) => creatorId === state.user.id && hasReachedRegistryLimit(state),
  );

  return {
    async hideClaims() {
      const isConfirmed = await requestConfirmation({
        title: t('surprise.title'),
        message: t('surprise.message', { title }),
        confirmLabel: t('surprise.confirm'),
      });
      if (!isConfirmed) return;
      updateRegistry(id, { hideClaims: true });
      showSnackbar(t('surprise.done'));
    },

    async archiveRegistry() {
      const isConfirmed = await requestConfirmation({
        title: t('archive.title', { title }),
        message: t('archive.message'),
        confirmLabel: t('archive.confirm'),
      });
      if (!isConfirmed) return;
      updateRegistry(id, { status: 'archived' });
      showSnackbar(t('archive.done'));
      navigation.popToTop();
    },

    async unarchiveRegistry() {
      if (isUpgradeRequired) return navigation.navigate('Upgrade', { isRegistryLimitReached: true });
      const isConfirmed = await requestConfirmation({
        title: t('unarchive.title', { title }),
        message: t('unarchive.message'),
        confirmLabel: t('unarchive.confirm'),
      });
      if (!isConfirmed) return;
      updateRegistry(id, { status: 'active' });
      showSnackbar(t('unarchive.done'));
    },

    async deleteRegistry() {
      const isConfirmed = await requestConfirmation({
        title: t('delete.title', { title }),
        message: ownerIds.length > 1 ? t('delete.sharedMessage') : t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      navigation.popToTop();
      deleteRegistry(id);
      showSnackbar(t('delete.done'));
    },
  };
}
