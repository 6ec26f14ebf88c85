import * as WebBrowser from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSnackbar } from '../../context/SnackbarContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getRemainingAmount, isOpenFund } from '../../utils/giftRecord';
import { getShopHost } from '../../utils/productLinks';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import ItemChips from '../ItemChips';
import ItemPhoto from '../ItemPhoto';
import ItemPrice from '../ItemPrice';
import ProgressBar from '../ProgressBar';

const GroupGiftProgress = ({ item }) => {
  const { t } = useTranslation('items');
  const { formatMoney } = useFormatters();
  const formatAmount = (amount) => formatMoney(amount, item.currency, { isCompact: true });
  const label = t('detail.progress', {
    pledged: formatAmount(item.amountPledged),
    price: formatAmount(item.price),
  });
  const remainingAmount = getRemainingAmount(item);

  return (
    <View style={styles.progress}>
      <ProgressBar value={item.amountPledged} max={item.price} label={label} />
      <AppText variant="caption" color="secondaryText">
        {label}
        {remainingAmount > 0 && ` · ${t('detail.remaining', { amount: formatAmount(remainingAmount) })}`}
      </AppText>
    </View>
  );
};

const ItemSummaryCard = ({ item }) => {
  const { t } = useTranslation('items');
  const showSnackbar = useSnackbar();
  const captionParts = [
    t(`common:categories.${item.category}`),
    // The status chip of any other item shows its quantity.
    item.status === 'given' &&
      item.quantityWanted > 1 &&
      t('common:item.quantity', { count: item.quantityWanted }),
    item.sourceUrl && getShopHost(item.sourceUrl),
  ];

  // `href` percent-encodes the URL, which the iOS browser requires.
  const handleOpenShop = () =>
    WebBrowser.openBrowserAsync(new URL(item.sourceUrl).href).catch(() =>
      showSnackbar(t('detail.shopFailed')),
    );

  return (
    <Card>
      <ItemPhoto item={item} isLarge style={styles.photo} />
      <ItemChips item={item} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {item.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <ItemPrice item={item} isLarge />
      {item.isGroupGift && item.price > 0 && item.claims && <GroupGiftProgress item={item} />}
      {isOpenFund(item) && <AppText color="secondaryText">{t('options.openFund')}</AppText>}
      {item.note && <AppText color="secondaryText">{item.note}</AppText>}
      {item.sourceUrl && (
        <AppButton variant="tonal" icon="open-in-new" label={t('detail.goToShop')} onPress={handleOpenShop} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  photo: { maxWidth: 240, alignSelf: 'center' },
  texts: { gap: 2 },
  progress: { gap: spacing.xs + 2 },
});

export default ItemSummaryCard;
