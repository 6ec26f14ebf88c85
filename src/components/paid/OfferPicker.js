import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAccountState } from '../../hooks/useAccount';
import { usePurchase } from '../../hooks/usePurchase';
import { useRemoteData } from '../../hooks/useRemoteData';
import AppButton from '../AppButton';
import Card from '../Card';
import Notice from '../Notice';
import NotOnSaleCard from './NotOnSaleCard';
import OfferCard from './OfferCard';

const MONTHS_PER_YEAR = 12;

function getSavingPercentage(offer, offers) {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) return 0;
  return Math.floor((1 - offer.price / (monthlyOffer.price * MONTHS_PER_YEAR)) * 100);
}

/** The offers and their buttons, or the reason why there are none. */
const OfferPicker = ({ isRegistryLimitReached, onSuccess }) => {
  const { t } = useTranslation('paid');
  const { billing } = useServices();
  const isOnline = useAccountState((state) => state.isOnline);
  const { data: offers, error, reload } = useRemoteData(billing.getOffers);
  const { runningAction, notice, purchase, restore } = usePurchase({ onSuccess });
  const [selectedOfferId, setSelectedOfferId] = useState(null);

  if (error && !offers) {
    return (
      <Notice
        tone="error"
        message={t('upgrade.offersFailed')}
        action={{ label: t('common:retry'), onPress: reload }}
      />
    );
  }
  if (!offers) {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.offers}>
        <Card style={styles.placeholder} />
        <Card style={styles.placeholder} />
      </View>
    );
  }
  if (offers.length === 0) return <NotOnSaleCard isRegistryLimitReached={isRegistryLimitReached} />;

  const offerId = selectedOfferId ?? offers[0].id;
  return (
    <>
      <View role="radiogroup" aria-label={t('upgrade.offersLabel')} style={styles.offers}>
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            savingPercentage={getSavingPercentage(offer, offers)}
            isSelected={offer.id === offerId}
            onSelect={() => setSelectedOfferId(offer.id)}
          />
        ))}
      </View>
      {notice && <Notice {...notice} />}
      {!isOnline && <Notice tone="warning" icon="cloud-off-outline" message={t('common:needsConnection')} />}
      <View style={styles.actions}>
        <AppButton
          label={t('upgrade.continue')}
          isLoading={runningAction === 'purchase'}
          isDisabled={!isOnline}
          onPress={() => purchase(offerId)}
        />
        <AppButton
          variant="text"
          label={t('upgrade.restore')}
          isLoading={runningAction === 'restore'}
          isDisabled={!isOnline}
          onPress={restore}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  placeholder: { flex: 1, height: 114, opacity: 0.6 },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});

export default OfferPicker;
