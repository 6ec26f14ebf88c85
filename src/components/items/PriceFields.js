import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { parseAmount } from '../../utils/money';
import { createAmountValidator } from '../../utils/validation';
import AppText from '../AppText';
import FormField from '../FormField';
import Notice from '../Notice';
import SpringPressable from '../SpringPressable';
import CurrencyDialog from './CurrencyDialog';

const MIN_FIELD_WIDTH = 140;

const CurrencyButton = ({ currency, isLocked, onPress }) => {
  const { t } = useTranslation('items');
  return (
    <SpringPressable
      aria-label={t('currency.button', { currency })}
      disabled={isLocked}
      onPress={onPress}
      style={styles.currencyButton}
    >
      <AppText variant="bodyMedium" color={isLocked ? 'secondaryText' : 'primary'}>
        {currency}
      </AppText>
      <Icon
        source={isLocked ? 'lock-outline' : 'chevron-down'}
        size={18}
        color={isLocked ? colors.secondaryText : colors.primary}
      />
    </SpringPressable>
  );
};

/** `lock` is the result of `getGroupGiftLock`, and applies when there is a `lockedCurrency`. */
const PriceFields = ({ lock, lockedCurrency, productFetch: { suggestedPriceValues, applyValues } }) => {
  const { t } = useTranslation('items');
  const { formatMoney, locale } = useFormatters();
  const flexBasis = useScaledWidth(MIN_FIELD_WIDTH);
  const { control, trigger } = useFormContext();
  const { value: currency, onChange: setCurrency } = useController({ name: 'currency' }).field;
  const price = useWatch({ name: 'price' });
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const isCurrencyLocked = currency === lockedCurrency;

  const amountProps = {
    control,
    inputMode: 'decimal',
    enterKeyHint: 'done',
    validate: (text, values) => createAmountValidator(t, { currency: values.currency, locale })(text),
    style: [styles.field, { flexBasis }],
  };

  const formatPriceValues = (values) =>
    formatMoney(parseAmount(values.price, values.currency), values.currency);

  const handleOpenCurrencies = () => {
    Keyboard.dismiss();
    setIsChoosingCurrency(true);
  };
  const handleSelectCurrency = (code) => {
    setIsChoosingCurrency(false);
    setCurrency(code);
    trigger(['price', 'suggestedBudget']);
  };

  return (
    <>
      <View style={styles.row}>
        <FormField
          {...amountProps}
          name="price"
          label={t('editor.price')}
          accessory={
            <CurrencyButton currency={currency} isLocked={isCurrencyLocked} onPress={handleOpenCurrencies} />
          }
        />
        <FormField
          {...amountProps}
          name="suggestedBudget"
          label={t('editor.suggestedBudget')}
          placeholder={t('common:optional')}
        />
      </View>
      {isCurrencyLocked && (
        <AppText variant="caption" color="secondaryText">
          {t(`currency.locked.${lock}`)}
        </AppText>
      )}
      {suggestedPriceValues && price === '' && (
        <Notice
          icon="tag-outline"
          message={t('editor.priceCandidate', {
            price: formatPriceValues({ currency, ...suggestedPriceValues }),
          })}
          action={{ label: t('editor.usePrice'), onPress: () => applyValues(suggestedPriceValues) }}
        />
      )}
      {isChoosingCurrency && (
        <CurrencyDialog
          value={currency}
          onSelect={handleSelectCurrency}
          onDismiss={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The fields stack on a narrow phone, or with large text.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
  currencyButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});

export default PriceFields;
