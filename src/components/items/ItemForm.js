import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useItemSave } from '../../hooks/useItemSave';
import { useProductFetch } from '../../hooks/useProductFetch';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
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
import QuantityField from './QuantityField';

// Above this, the footer has room for one button, and "Save and add another" ends the form instead.
const MAX_TWO_BUTTON_FONT_SCALE = 1.2;

/** Edits `item`, or else adds an item from `sharedText`, from `prefill` or from nothing. */
const ItemForm = ({ registry, item, sharedText, prefill, checklistEntryId, onAddAnother }) => {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const hasLargeText = useWindowDimensions().fontScale > MAX_TWO_BUTTON_FONT_SCALE;
  const [photoSelection, setPhotoSelection] = useState(() => Promise.resolve());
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
  const [otherItems] = useState(() => registry.items.filter(({ id }) => id !== item?.id));

  const importSharedText = useEffectEvent((text) => {
    const link = parseLink(text);
    if (link) productFetch.fetchLink(link);
    else productFetch.applyValues({ name: extractNameFromText(text) });
  });
  useEffect(() => {
    if (sharedText) importSharedText(sharedText);
  }, [sharedText]);

  const saveAndLeave = async (values, leaveForm) => {
    if (!(await saveItem(values))) return false;
    Keyboard.dismiss();
    leaveForm();
    return true;
  };
  const closeEditor = () => {
    allowLeaving();
    navigation.goBack();
  };
  const submitForm = useSingleSubmit(form, saveAndLeave);
  // A photo that is still being converted is not yet among the form's values.
  const handleSave = () => photoSelection.then(() => submitForm(closeEditor));
  const handleSaveAndAddAnother = () => photoSelection.then(() => submitForm(onAddAnother));

  const addAnotherButton = !item && (
    <AppButton
      variant="tonal"
      isCompact
      label={t('editor.saveAndAddAnother')}
      onPress={handleSaveAndAddAnother}
      style={!hasLargeText && styles.secondaryButton}
    />
  );
  const footer = (
    <View style={styles.footer}>
      {!hasLargeText && addAnotherButton}
      <AppButton label={t('common:save')} onPress={handleSave} style={styles.primaryButton} />
    </View>
  );

  return (
    <FormProvider {...form}>
      <FormContent footer={footer}>
        {isFull && <Notice tone="warning" message={t('editor.full')} />}
        <ProductLinkCard otherItems={otherItems} productFetch={productFetch} />
        <ItemFieldsCard item={item} onPhotoSelection={setPhotoSelection}>
          <PriceFields lock={lock} lockedCurrency={lockedCurrency} productFetch={productFetch} />
          <QuantityField isModeLocked={Boolean(lock)} />
        </ItemFieldsCard>
        <ItemOptions registry={registry} item={item} lock={lock} />
        {hasLargeText && addAnotherButton}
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
