import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, spacing } from '../../constants/theme';
import { countGivenItems, getCountdown } from '../../utils/registries';
import AppText from '../AppText';
import Card from '../Card';
import ItemPhoto from '../ItemPhoto';
import ProgressBar from '../ProgressBar';
import StatusChip from '../StatusChip';
import RegistryDate from './RegistryDate';

const PHOTO_COUNT = 4;

/** The first items, those with a photo ahead. Empty frames complete the row. */
const PhotoRow = ({ items }) => {
  const sortedItems = partition(items, (item) => Boolean(item.photo ?? item.imageUrl)).flat();
  return (
    <View aria-hidden style={styles.photos}>
      {Array.from({ length: PHOTO_COUNT }, (_, index) => (
        <View key={index} style={styles.photoFrame}>
          {sortedItems[index] ? (
            <ItemPhoto item={sortedItems[index]} />
          ) : (
            <Icon source="gift-outline" size={24} color={colors.outline} />
          )}
        </View>
      ))}
    </View>
  );
};

const RegistryCard = ({ registry }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const { items } = registry;
  const countdown = getCountdown(registry, new Date());
  const givenCount = countGivenItems(items);
  const hasProgress = registry.hasClaimData && items.length > 0;

  return (
    <Card onPress={() => navigation.navigate('RegistryDetail', { registryId: registry.id })}>
      <PhotoRow items={items} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="title">{registry.title}</AppText>
          <RegistryDate registry={registry} />
        </View>
        {countdown && (
          <StatusChip
            tone="accent"
            icon="heart"
            label={t(`countdown.${countdown.type}`, { count: countdown.count })}
          />
        )}
      </View>
      {hasProgress && (
        <View aria-hidden>
          <ProgressBar value={givenCount} max={items.length} />
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="label">
          {items.length > 0 ? t('itemCount', { count: items.length }) : t('noItems')}
        </AppText>
        {hasProgress && (
          <AppText variant="label" color="success">
            {t('givenCount', { count: givenCount })}
          </AppText>
        )}
        {registry.hideClaims && (
          <StatusChip tone="neutral" icon="eye-off-outline" label={t('surprise.chip')} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.sm },
  photoFrame: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.neutralTint,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: { maxWidth: '100%' },
});

export default RegistryCard;
