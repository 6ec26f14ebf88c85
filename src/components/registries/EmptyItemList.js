import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isActiveRegistry } from '../../utils/registries';
import EmptyView from '../EmptyView';

/** Says why no row shows: the registry has no items, or `filters` exclude them all. */
const EmptyItemList = ({ registry, filters }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();

  if (registry.items.length === 0) {
    if (!isActiveRegistry(registry)) return null;
    const handleAdd = () => navigation.navigate('ItemEditor', { registryId: registry.id });
    return (
      <EmptyView
        isCompact
        illustration="gift"
        title={t('detail.emptyTitle')}
        message={t('detail.emptyMessage')}
        action={{ icon: 'plus', label: t('addItem'), onPress: handleAdd }}
      />
    );
  }

  const reason = filters.search ? 'search' : filters.status;
  // The wrapper stops EmptyView from centring itself behind the keyboard.
  return (
    <View>
      <EmptyView
        isCompact
        illustration={filters.search ? 'magnifier' : 'gift'}
        title={t(`noMatch.${reason}.title`)}
        message={t(`noMatch.${reason}.message`)}
        action={{ variant: 'text', label: t('noMatch.showAll'), onPress: filters.clearFilters }}
      />
    </View>
  );
};

export default EmptyItemList;
