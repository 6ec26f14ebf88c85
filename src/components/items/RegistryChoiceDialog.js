import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppButton from '../AppButton';
import AppDialog from '../AppDialog';
import SettingsRow from '../SettingsRow';

/** Calls `onClose` with a registry's id, or null. */
const RegistryChoiceDialog = ({ registries, onClose }) => {
  const { t } = useTranslation('items');
  return (
    <AppDialog title={t('registryChoice.title')} onDismiss={() => onClose(null)}>
      <View>
        {registries.map((registry) => (
          <SettingsRow
            key={registry.id}
            icon="gift-outline"
            tone="accent"
            title={registry.title}
            description={t('registryChoice.itemCount', { count: registry.items.length })}
            onPress={() => onClose(registry.id)}
          />
        ))}
      </View>
      <AppButton variant="text" label={t('common:cancel')} onPress={() => onClose(null)} />
    </AppDialog>
  );
};

export default RegistryChoiceDialog;
