import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { openChecklist } from '../../navigation/openScreen';
import { countGivenItems } from '../../utils/registries';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import ProgressBar from '../ProgressBar';
import SpringPressable from '../SpringPressable';
import RegistryDate from './RegistryDate';

const ActionTile = ({ icon, tone, label, onPress }) => (
  <SpringPressable aria-label={label} onPress={onPress} style={styles.tile}>
    <IconTile icon={icon} tone={tone} size={44} />
    <AppText variant="small" align="center">
      {label}
    </AppText>
  </SpringPressable>
);

const RegistrySummary = ({ registry }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const itemCount = registry.items.length;
  const givenCount = countGivenItems(registry.items);
  const hasProgress = registry.hasClaimData && itemCount > 0;
  const countText = itemCount > 0 ? t('itemCount', { count: itemCount }) : t('noItems');
  const heading = hasProgress ? t('detail.progress', { count: givenCount, total: itemCount }) : countText;
  const openScreen = (name) => navigation.navigate(name, { registryId: registry.id });

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="heading">{heading}</AppText>
        <RegistryDate registry={registry} dateStyle="dayMonth" />
      </View>
      {hasProgress && <ProgressBar value={givenCount} max={itemCount} label={heading} />}
      <View style={styles.tiles}>
        <ActionTile
          icon="export-variant"
          tone="primary"
          label={t('detail.share')}
          onPress={() => openScreen('Share')}
        />
        <ActionTile
          icon="format-list-checks"
          tone="success"
          label={t('detail.checklist')}
          onPress={() => openChecklist(navigation)}
        />
        <ActionTile
          icon="hand-heart"
          tone="accent"
          label={t('detail.gifts')}
          onPress={() => openScreen('Gifts')}
        />
        <ActionTile
          icon="chart-timeline-variant-shimmer"
          tone="warning"
          label={t('detail.stats')}
          onPress={() => openScreen('Stats')}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.sm },
  tile: { minWidth: '25%', flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});

export default RegistrySummary;
