import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useApi } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRemoteData } from '../../hooks/useRemoteData';
import { openRegistryScreen } from '../../navigation/openScreen';
import { isActiveRegistry } from '../../utils/registries';
import ErrorView from '../ErrorView';
import Notice from '../Notice';
import ScrollContent from '../ScrollContent';
import SkeletonList from '../SkeletonList';
import StatTile from './StatTile';
import ValueShareCard from './ValueShareCard';
import ViewsChart from './ViewsChart';

const SKELETON_HEIGHTS = [254, 116, 128];

const StatsReport = ({ registry }) => {
  const { t, i18n } = useTranslation('paid');
  const navigation = useNavigation();
  const api = useApi();
  const registryId = registry.id;
  const fetchStats = useCallback(() => api.stats.getStats(registryId), [api, registryId]);
  const { data: stats, error, reload } = useRemoteData(fetchStats);
  const refreshControl = useRefreshControl(reload);

  if (!stats && error) return <ErrorView error={error} onRetry={reload} />;
  if (!stats) return <SkeletonList heights={SKELETON_HEIGHTS} />;

  // The server may not have received a surprise that was turned on a moment ago.
  const showsClaims = !registry.hideClaims && stats.claimCount !== undefined;
  const unpricedText = stats.unpricedItemCount > 0 && t('stats.unpriced', { count: stats.unpricedItemCount });
  const tiles = [
    { name: 'views', count: stats.totalViews, icon: 'eye', tone: 'primary' },
    { name: 'visitors', count: stats.uniqueVisitors, icon: 'account-multiple', tone: 'accent' },
    showsClaims && { name: 'gifts', count: stats.claimCount, icon: 'gift-outline', tone: 'success' },
  ].filter(Boolean);

  return (
    <ScrollContent refreshControl={refreshControl}>
      {error && (
        <Notice
          tone="warning"
          message={t('stats.refreshFailed')}
          action={{ label: t('common:retry'), onPress: reload }}
        />
      )}
      {stats.totalViews === 0 && isActiveRegistry(registry) && (
        <Notice
          message={t('stats.noViews')}
          action={{
            label: t('stats.share'),
            onPress: () => openRegistryScreen(navigation, 'Share', { registryId }),
          }}
        />
      )}
      <ViewsChart days={stats.days} />
      <View style={styles.tiles}>
        {tiles.map(({ name, count, ...tileProps }) => (
          <StatTile
            key={name}
            value={count.toLocaleString(i18n.language)}
            label={t(`stats.${name}`, { count })}
            {...tileProps}
          />
        ))}
      </View>
      {showsClaims &&
        stats.valueShares.map((share, index) => (
          <ValueShareCard key={share.currency} share={share} footnote={index === 0 && unpricedText} />
        ))}
      {showsClaims && stats.valueShares.length === 0 && (
        <Notice tone="neutral" message={t('stats.noPrices')} />
      )}
      {!showsClaims && <Notice tone="accent" icon="eye-off-outline" message={t('stats.surprise')} />}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default StatsReport;
