import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useContentStyle } from '../../hooks/useContentStyle';
import { filterItemsByStatus, searchItems } from '../../utils/itemList';
import AppButton from '../AppButton';
import AppText from '../AppText';
import EmptyView from '../EmptyView';
import InputBox from '../InputBox';
import ScrollContent from '../ScrollContent';
import ItemPickerRow from './ItemPickerRow';

const MIN_SEARCHABLE_ITEM_COUNT = 9;

/** Lists the registry's available items. `onSelect` takes an item id, and must be stable. */
const ItemPicker = ({ registry, onSelect }) => {
  const { t } = useTranslation('gifts', { keyPrefix: 'record' });
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const availableItems = filterItemsByStatus(registry.items, 'available');

  const handleAddItem = () =>
    navigation.navigate('ItemEditor', {
      registryId: registry.id,
      prefill: { name: query.trim(), category: 'other' },
    });

  if (availableItems.length === 0) {
    return (
      <ScrollContent>
        <EmptyView
          illustration="gift"
          title={t('nothingLeft.title')}
          message={t('nothingLeft.message')}
          action={{
            label: t('nothingLeft.action'),
            icon: 'plus',
            onPress: handleAddItem,
          }}
        />
      </ScrollContent>
    );
  }

  return (
    <FlatList
      data={searchItems(availableItems, { query, category: 'all' })}
      renderItem={({ item }) => <ItemPickerRow item={item} onSelect={onSelect} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentStyle, styles.list]}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText color="secondaryText">{t('chooseItem')}</AppText>
          {(availableItems.length >= MIN_SEARCHABLE_ITEM_COUNT || query !== '') && (
            <InputBox
              icon="magnify"
              label={t('search')}
              placeholder={t('search')}
              autoCorrect={false}
              enterKeyHint="search"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <AppButton variant="text" icon="plus" label={t('addMissing')} onPress={handleAddItem} />
      }
      ListEmptyComponent={
        // The wrapper keeps the message at the top, above the keyboard.
        <View>
          <EmptyView
            isCompact
            illustration="magnifier"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
});

export default ItemPicker;
