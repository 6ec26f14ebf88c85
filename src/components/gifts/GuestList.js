import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccountActions } from '../../hooks/useAccount';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { groupGiftsByGuest, listSameBrowserNames } from '../../utils/gifts';
import AppFab from '../AppFab';
import EmptyView from '../EmptyView';
import SegmentedFilter from '../SegmentedFilter';
import GuestCard from './GuestCard';

const TABS = ['toThank', 'thanked'];

/** The loaded content of the Gifts screen, with its FAB. */
const GuestList = ({ registry }) => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { refresh } = useAccountActions();
  const refreshControl = useRefreshControl(refresh);
  const contentStyle = useContentStyle({ hasFab: true });
  const [tab, setTab] = useState('toThank');

  const guests = useMemo(() => groupGiftsByGuest(registry), [registry]);
  const [thanked, toThank] = partition(guests, (guest) => guest.isThanked);
  const guestsByTab = { toThank, thanked };
  const emptyState = guests.length === 0 ? 'noGifts' : tab;

  const handleRecord = () => {
    // The recorded gift will be listed under this tab.
    setTab('toThank');
    navigation.navigate('RecordGift', { registryId: registry.id });
  };

  return (
    <>
      {guests.length > 0 && (
        <View style={styles.tabs}>
          <SegmentedFilter
            options={TABS.map((value) => ({
              value,
              label: t(`tabs.${value}`, { total: guestsByTab[value].length }),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      <FlatList
        // Each tab starts at the top.
        key={tab}
        data={guestsByTab[tab]}
        renderItem={({ item: guest }) => (
          <GuestCard
            registryId={registry.id}
            guest={guest}
            sameBrowserNames={listSameBrowserNames(guests, guest)}
          />
        )}
        initialNumToRender={5}
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.list]}
        ListEmptyComponent={
          <EmptyView
            illustration={guests.length === 0 ? 'gift' : 'envelope'}
            title={t(`empty.${emptyState}.title`)}
            message={t(`empty.${emptyState}.message`)}
          />
        }
      />
      <AppFab label={t('record.title')} onPress={handleRecord} />
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  list: { gap: spacing.md },
});

export default GuestList;
