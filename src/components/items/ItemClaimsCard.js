import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../hooks/useAccount';
import { useClaimsReveal } from '../../hooks/useClaimsReveal';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import ClaimRow from './ClaimRow';

function getEmptyMessageKey(registry, item) {
  if (registry.hideClaims) return 'claims.hidden';
  return item.claims ? 'claims.none' : 'claims.notLoaded';
}

const ItemClaimsCard = ({ registry, item }) => {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const revealClaims = useClaimsReveal();
  const isOnline = useAccountState((state) => state.isOnline);
  const claims = item.claims ?? [];

  const handleRecordGift = async () => {
    if (await revealClaims(registry)) {
      navigation.navigate('RecordGift', { registryId: registry.id, itemId: item.id });
    }
  };

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t(claims.length > 0 ? 'claims.title' : 'claims.emptyTitle')}
      </AppText>
      {claims.length === 0 && (
        <AppText color="secondaryText">{t(getEmptyMessageKey(registry, item))}</AppText>
      )}
      {claims.map((claim) => (
        <ClaimRow key={claim.id} item={item} claim={claim} />
      ))}
      {claims.length > 0 && !isOnline && (
        <AppText variant="caption" color="warning">
          {t('claims.resetOffline')}
        </AppText>
      )}
      {item.status !== 'given' && (
        <AppButton
          variant="tonal"
          icon="gift-outline"
          label={t('claims.record')}
          onPress={handleRecordGift}
        />
      )}
    </Card>
  );
};

export default ItemClaimsCard;
