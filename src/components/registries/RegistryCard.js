import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radii, spacing, tones } from '../../constants/theme';
import { countGivenItems, getCountdown } from '../../utils/registries';
import AppText from '../AppText';
import Card from '../Card';
import ItemPhoto from '../ItemPhoto';
import ProgressBar from '../ProgressBar';
import StatusChip from '../StatusChip';
import RegistryDate from './RegistryDate';

const PHOTO_FRAMES = [
  { icon: 'baby-carriage', tone: tones.primary },
  { icon: 'teddy-bear', tone: tones.warning },
  { icon: 'baby-bottle-outline', tone: tones.success },
  { icon: 'gift-outline', tone: tones.accent },
];

/** The first items, those with a photo ahead. A frame without an item shows its icon. */
const PhotoRow = ({ items }) => {
  const sortedItems = partition(items, (item) => Boolean(item.photo ?? item.imageUrl)).flat();
  return (
    <View aria-hidden style={styles.photos}>
      {PHOTO_FRAMES.map(({ icon, tone }, index) => (
        <View key={icon} style={[styles.photoFrame, { backgroundColor: tone.tint }]}>
          {sortedItems[index] ? (
            <ItemPhoto item={sortedItems[index]} />
          ) : (
            <Icon source={icon} size={28} color={tone.color} />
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
