import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { listCurrencies, searchCurrencies } from '../../utils/currencies';
import AppButton from '../AppButton';
import AppDialog from '../AppDialog';
import AppText from '../AppText';
import InputBox from '../InputBox';
import SpringPressable from '../SpringPressable';

const CurrencyRow = ({ currency: { code, name }, isSelected, onSelect }) => (
  <SpringPressable
    role="radio"
    aria-label={`${name}, ${code}`}
    aria-checked={isSelected}
    onPress={() => onSelect(code)}
    style={[styles.row, isSelected && styles.selectedRow]}
  >
    <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'} style={styles.code}>
      {code}
    </AppText>
    <AppText color={isSelected ? 'primary' : 'secondaryText'} style={styles.name}>
      {name}
    </AppText>
    {isSelected && <Icon source="check" size={20} color={colors.primary} />}
  </SpringPressable>
);

const CurrencyDialog = ({ value, onSelect, onDismiss }) => {
  const { t } = useTranslation('items');
  const { locale } = useFormatters();
  const [query, setQuery] = useState('');
  const currencies = useMemo(() => listCurrencies(locale), [locale]);

  return (
    <AppDialog title={t('currency.title')} isScrollable={false} onDismiss={onDismiss}>
      <InputBox
        icon="magnify"
        label={t('currency.search')}
        placeholder={t('currency.placeholder')}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      <FlatList
        data={searchCurrencies(currencies, query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <CurrencyRow currency={item} isSelected={item.code === value} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <AppText color="secondaryText" align="center" style={styles.empty}>
            {t('currency.empty')}
          </AppText>
        }
        style={styles.list}
      />
      <AppButton variant="text" label={t('common:cancel')} onPress={onDismiss} />
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  list: { height: 312, flexShrink: 1 },
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  code: { minWidth: 44 },
  name: { flex: 1 },
  empty: { padding: spacing.xl },
});

export default CurrencyDialog;
