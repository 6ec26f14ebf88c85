import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import AppText from './AppText';

/** The price and the suggested budget, whichever exist. `isLarge` is for the item's own screen. */
const ItemPrice = ({ item: { price, suggestedBudget, currency }, isLarge }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (price === null && suggestedBudget === null) return null;

  return (
    <AppText variant={isLarge ? 'body' : 'caption'} color="secondaryText">
      {price !== null && (
        <AppText variant={isLarge ? 'title' : 'heading'}>{formatMoney(price, currency)}</AppText>
      )}
      {price !== null && suggestedBudget !== null && ' · '}
      {suggestedBudget !== null &&
        t(isLarge ? 'item.suggestedBudget' : 'item.budget', {
          amount: formatMoney(suggestedBudget, currency, { isCompact: true }),
        })}
    </AppText>
  );
};

export default ItemPrice;
