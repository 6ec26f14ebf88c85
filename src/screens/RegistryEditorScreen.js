import { useTranslation } from 'react-i18next';
import MissingScreen from '../components/MissingScreen';
import RegistryForm from '../components/registries/RegistryForm';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccountActions, useRegistry } from '../hooks/useAccount';
import { openRegistryScreen } from '../navigation/openScreen';
import { playSuccessHaptic } from '../utils/haptics';

const RegistryEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('registries');
  const { registryId, focusedField } = route.params ?? {};
  const registry = useRegistry(registryId);
  const { createRegistry, updateRegistry } = useAccountActions();
  const showSnackbar = useSnackbar();
  if (registryId && !registry) return <MissingScreen />;

  const handleCreate = (fields) => {
    openRegistryScreen(navigation, 'RegistryDetail', { registryId: createRegistry(fields) });
    playSuccessHaptic();
    showSnackbar(t('editor.created'));
  };
  const handleUpdate = (changes) => {
    updateRegistry(registryId, changes);
    navigation.goBack();
    showSnackbar(t('editor.saved'));
  };

  return (
    <ScreenLayout
      header={<ScreenHeader isModal title={registry ? t('editor.editTitle') : t('newRegistry')} />}
    >
      <RegistryForm
        registry={registry}
        focusedField={focusedField}
        onSave={registry ? handleUpdate : handleCreate}
      />
    </ScreenLayout>
  );
};

export default RegistryEditorScreen;
