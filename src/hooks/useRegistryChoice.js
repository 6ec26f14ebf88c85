import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import RegistryChoiceDialog from '../components/items/RegistryChoiceDialog';
import { useConfirmation } from '../context/ConfirmationContext';
import { isActiveRegistry } from '../utils/registries';
import { useAccountState } from './useAccount';
import { useDialogRequest } from './useDialogRequest';

/**
 * `chooseRegistry()` resolves to the id of the active registry that receives a new item, or null. With no
 * active registry it offers to create one. Render `registryChoiceDialog` in the screen.
 */
export function useRegistryChoice() {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const registries = useAccountState((state) => state.registries);
  const { isOpen, openDialog, closeDialog } = useDialogRequest();
  const activeRegistries = registries.filter(isActiveRegistry);

  const chooseRegistry = async () => {
    if (activeRegistries.length > 1) return openDialog();
    if (activeRegistries.length === 1) return activeRegistries[0].id;
    const isConfirmed = await requestConfirmation({
      title: t('registryChoice.noneTitle'),
      message: t('registryChoice.noneMessage'),
      confirmLabel: t('registryChoice.create'),
    });
    if (isConfirmed) navigation.navigate('RegistryEditor');
    return null;
  };

  return {
    chooseRegistry,
    registryChoiceDialog: isOpen && (
      <RegistryChoiceDialog registries={activeRegistries} onClose={closeDialog} />
    ),
  };
}
