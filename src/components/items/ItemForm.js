import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useItemSave } from '../../hooks/useItemSave';
import { useProductFetch } from '../../hooks/useProductFetch';
import { getDefaultCurrency } from '../../store/createEditActions';
import { getGroupGiftLock, toFormValues } from '../../utils/itemForm';
import { parseLink } from '../../utils/productLinks';
import { extractNameFromText } from '../../utils/productNames';
import AppButton from '../AppButton';
import FormContent from '../FormContent';
import Notice from '../Notice';
import ItemFieldsCard from './ItemFieldsCard';
import ItemOptions from './ItemOptions';
import PriceFields from './PriceFields';
import ProductLinkCard from './ProductLinkCard';

/** Edits `item`, or else adds an item from `sharedText`, from `prefill` or from nothing. */
const ItemForm = ({ registry, item, sharedText, prefill, checklistEntryId, onAddAnother }) => {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const [initialValues] = useState(() =>
    toFormValues(item ?? { ...prefill, currency: getDefaultCurrency(registry) }, locale),
  );
  const form = useForm({ mode: 'onTouched', defaultValues: initialValues });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { saveItem, isFull } = useItemSave({ registry, item, initialValues, checklistEntryId });

  const lock = getGroupGiftLock(registry, item);
  const lockedCurrency = lock && item.isGroupGift ? item.currency : null;
  const productFetch = useProductFetch(form, { defaultName: prefill?.name, lockedCurrency });

  // Taken once, so that the saved item is not reported as its own duplicate while the screen closes.
  const [initialItems] = useState(registry.items);
  const otherItems = useMemo(
    () => initialItems.filter(({ id }) => id !== item?.id),
    [initialItems, item?.id],
  );

  const importSharedText = useEffectEvent((text) => {
    const link = parseLink(text);
    if (link) productFetch.fetchLink(link);
    else productFetch.applyValues({ name: extractNameFromText(text) });
  });
  useEffect(() => {
    if (sharedText) importSharedText(sharedText);
  }, [sharedText]);

  const createSubmitHandler = (onSaved) =>
    form.handleSubmit(async (values) => {
      if (!(await saveItem(values))) return;
      Keyboard.dismiss();
      onSaved();
    });
  const closeEditor = () => {
    allowLeaving();
    navigation.goBack();
  };

  const footer = (
    <View style={styles.footer}>
      {!item && (
        <AppButton
          variant="tonal"
          isCompact
          label={t('editor.saveAndAddAnother')}
          onPress={createSubmitHandler(onAddAnother)}
          style={styles.secondaryButton}
        />
      )}
      <AppButton
        label={t('common:save')}
        onPress={createSubmitHandler(closeEditor)}
        style={styles.primaryButton}
      />
    </View>
  );

  return (
    <FormProvider {...form}>
      <FormContent footer={footer}>
        {isFull && <Notice tone="warning" message={t('editor.full')} />}
        <ProductLinkCard otherItems={otherItems} productFetch={productFetch} />
        <ItemFieldsCard item={item}>
          <PriceFields lock={lock} lockedCurrency={lockedCurrency} productFetch={productFetch} />
        </ItemFieldsCard>
        <ItemOptions registry={registry} item={item} lock={lock} />
      </FormContent>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1, minHeight: sizes.control },
  primaryButton: { flexGrow: 4 },
});

export default ItemForm;
