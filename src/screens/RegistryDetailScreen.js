import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppFab from '../components/AppFab';
import AppIconButton from '../components/AppIconButton';
import MissingScreen from '../components/MissingScreen';
import ItemList from '../components/registries/ItemList';
import ItemSearch from '../components/registries/ItemSearch';
import RegistryMenu from '../components/registries/RegistryMenu';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useItemFilters } from '../hooks/useItemFilters';
import { useLiveRegistry } from '../hooks/useLiveRegistry';
import { isActiveRegistry } from '../utils/registries';

const RegistryDetail = ({ registry, onAddItem }) => {
  const { t } = useTranslation('registries');
  const filters = useItemFilters(registry);
  // The empty state has its own button.
  const hasFab = isActiveRegistry(registry) && registry.items.length > 0 && !filters.search;

  const header = (
    <ScreenHeader title={registry.title}>
      {filters.isSearchAvailable && (
        <AppIconButton
          icon={filters.search ? 'close' : 'magnify'}
          label={filters.search ? t('search.close') : t('search.open')}
          onPress={filters.toggleSearch}
        />
      )}
      <RegistryMenu registry={registry} />
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header}>
      {filters.search && (
        <ItemSearch items={registry.items} search={filters.search} onChange={filters.setSearch} />
      )}
      <ItemList registry={registry} filters={filters} hasFab={hasFab} />
      {hasFab && <AppFab label={t('addItem')} onPress={onAddItem} />}
    </ScreenLayout>
  );
};

const RegistryDetailScreen = ({ navigation, route }) => {
  const { registryId } = route.params;
  const registry = useLiveRegistry(registryId);
  const isFocused = useIsFocused();
  // After the user's own deletion the screen slides out unfocused, and must not flash the missing state.
  if (!registry) return isFocused ? <MissingScreen /> : <ScreenLayout />;

  // The key resets the filters when navigation reuses this screen for another registry.
  return (
    <RegistryDetail
      key={registryId}
      registry={registry}
      onAddItem={() => navigation.navigate('ItemEditor', { registryId })}
    />
  );
};

export default RegistryDetailScreen;
