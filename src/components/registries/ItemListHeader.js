import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useClaimsReveal } from '../../hooks/useClaimsReveal';
import { useRegistryActions } from '../../hooks/useRegistryActions';
import { filterItemsByStatus } from '../../utils/itemList';
import { isActiveRegistry } from '../../utils/registries';
import Notice from '../Notice';
import SegmentedFilter from '../SegmentedFilter';
import RegistrySummary from './RegistrySummary';

const STATUS_FILTERS = ['all', 'available', 'given'];

const StatusFilter = ({ registry, filters }) => {
  const { t } = useTranslation('registries');
  const revealClaims = useClaimsReveal();

  if (registry.hideClaims) {
    return (
      <Notice
        tone="accent"
        icon="eye-off-outline"
        message={t('surprise.notice')}
        action={{ label: t('surprise.reveal'), onPress: () => revealClaims(registry) }}
      />
    );
  }
  if (!registry.hasClaimData) return <Notice message={t('surprise.pendingNotice')} />;
  if (registry.items.length === 0) return null;

  const options = STATUS_FILTERS.map((status) => ({
    value: status,
    label: t(`filters.${status}`, { total: filterItemsByStatus(filters.matchingItems, status).length }),
  }));
  return <SegmentedFilter options={options} value={filters.status} onChange={filters.setStatus} />;
};

/** What scrolls above the item rows. The summary makes room for the results during a search. */
const ItemListHeader = ({ registry, filters }) => {
  const { t } = useTranslation('registries');
  const { unarchiveRegistry } = useRegistryActions(registry);
  return (
    <View style={styles.header}>
      {!isActiveRegistry(registry) && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('archive.notice')}
          action={{ label: t('unarchive.confirm'), onPress: unarchiveRegistry }}
        />
      )}
      {!filters.search && <RegistrySummary registry={registry} />}
      <StatusFilter registry={registry} filters={filters} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});

export default ItemListHeader;
