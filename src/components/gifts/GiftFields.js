import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { useFormatters } from '../../hooks/useFormatters';
import {
  createPledgeValidator,
  getRemainingAmount,
  getRemainingQuantity,
  isOpenFund,
} from '../../utils/giftRecord';
import { createTextValidator } from '../../utils/validation';
import AppText from '../AppText';
import Card from '../Card';
import ChoiceChips from '../ChoiceChips';
import FormField from '../FormField';
import QuantityStepper from '../QuantityStepper';

const SOURCES = ['recorded', 'owned'];

const GiftFields = ({ control, item, onFocusAmount, onSubmit }) => {
  const { t } = useTranslation('gifts');
  const { formatMoney, locale } = useFormatters();
  const { field: source } = useController({ control, name: 'source' });
  const { field: quantity } = useController({ control, name: 'quantity' });
  const isOwned = source.value === 'owned';
  const remainingQuantity = getRemainingQuantity(item);
  const remainingAmount = getRemainingAmount(item);

  return (
    <Card>
      {!isOpenFund(item) && (
        <ChoiceChips
          label={t('record.source')}
          options={SOURCES.map((value) => ({ value, label: t(`record.${value}`) }))}
          value={source.value}
          onChange={source.onChange}
        />
      )}
      {isOwned ? (
        <AppText color="secondaryText">{t('record.ownedHint')}</AppText>
      ) : (
        <FormField
          control={control}
          name="giverName"
          label={t('record.giverName')}
          hint={t('record.giverNameHint')}
          validate={createTextValidator(t, {
            maxLength: MAX_LENGTHS.GiverName,
            requiredMessage: t('record.giverNameRequired'),
          })}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint={item.isGroupGift ? 'next' : 'done'}
          submitBehavior={item.isGroupGift ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={item.isGroupGift ? onFocusAmount : undefined}
        />
      )}
      {item.isGroupGift && !isOwned && (
        <FormField
          control={control}
          name="amount"
          label={t('record.amount', { currency: item.currency })}
          hint={
            remainingAmount &&
            t('record.amountHint', {
              amount: formatMoney(remainingAmount, item.currency, { isCompact: true }),
            })
          }
          validate={createPledgeValidator(t, { item, locale })}
          inputMode="decimal"
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      )}
      {remainingQuantity > 1 && (
        <QuantityStepper
          label={t('record.quantity')}
          min={1}
          max={remainingQuantity}
          value={Math.min(quantity.value, remainingQuantity)}
          onChange={quantity.onChange}
        />
      )}
    </Card>
  );
};

export default GiftFields;
