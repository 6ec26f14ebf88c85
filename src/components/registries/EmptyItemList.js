import { useTranslation } from 'react-i18next';
import { isActiveRegistry } from '../../utils/registries';
import EmptyView from '../EmptyView';

/** Says why no row shows: the registry has no items, or `filters` exclude them all. */
const EmptyItemList = ({ registry, filters }) => {
  const { t } = useTranslation('registries');

  if (registry.items.length === 0) {
    if (!isActiveRegistry(registry)) return null;
    return (
      <EmptyView
        isCompact
        illustration="gift"
        title={t('detail.emptyTitle')}
        message={t('detail.emptyMessage')}
      />
    );
  }

  const reason = filters.search ? 'search' : filters.status;
  return (
    <EmptyView
      isCompact
      illustration={filters.search ? 'magnifier' : 'gift'}
      title={t(`noMatch.${reason}.title`)}
      message={t(`noMatch.${reason}.message`)}
      action={{ variant: 'text', label: t('noMatch.showAll'), onPress: filters.clearFilters }}
    />
  );
};

export default EmptyItemList;
