import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../api/generated/limits';
import { useSnackbar } from '../context/SnackbarContext';
import { playSuccessHaptic } from '../utils/haptics';
import { getGroupGiftLock, getItemChanges, toItemFields } from '../utils/itemForm';
import { isHttpUrl } from '../utils/productLinks';
import { useAccountActions } from './useAccount';

/**
 * Returns `saveItem(values)`, which creates an item, or updates `item`, and `isFull`. `saveItem` resolves to true
 * at most once, so that a double tap saves once. It explains a refusal in a snackbar.
 */
export function useItemSave({ registry, item, initialValues, checklistEntryId }) {
  const { t } = useTranslation('items');
  const { addPhoto, createItem, updateChecklistEntry, updateItem } = useAccountActions();
  const showSnackbar = useSnackbar();
  const isSubmitted = useRef(false);
  const isFull = !item && registry.items.length >= LIMITS.maxItemsPerRegistry;

  const getRefusal = (values) => {
    if (isFull) return t('editor.full');
    if (!getGroupGiftLock(registry, item)) return null;
    // The controls are locked, but a claim can arrive after the user has changed them.
    const { isGroupGift = item.isGroupGift, currency = item.currency } = getItemChanges(
      initialValues,
      values,
    );
    const breaksLock = isGroupGift !== item.isGroupGift || (isGroupGift && currency !== item.currency);
    return breaksLock ? t('errors:group_gift_locked') : null;
  };

  const preparePhotoFields = async (photoUri) => {
    if (photoUri === initialValues.photoUri) return {};
    if (photoUri === '' || isHttpUrl(photoUri)) return { photoId: null, imageUrl: photoUri };
    return { photoId: await addPhoto(registry.id, photoUri), imageUrl: null };
  };

  const writeItem = (values, photoFields) => {
    if (item) {
      updateItem(registry.id, item.id, { ...getItemChanges(initialValues, values), ...photoFields });
      showSnackbar(t('editor.updated'));
      return;
    }
    const linkedItemId = createItem(registry.id, { ...toItemFields(values), ...photoFields });
    if (checklistEntryId) updateChecklistEntry(checklistEntryId, { linkedItemId });
    showSnackbar(t('editor.added', { title: registry.title }));
  };

  const saveItem = async (values) => {
    if (isSubmitted.current) return false;
    const refusal = getRefusal(values);
    if (refusal) {
      showSnackbar(refusal);
      return false;
    }

    isSubmitted.current = true;
    const photoFields = await preparePhotoFields(values.photoUri).catch(() => null);
    if (!photoFields) {
      isSubmitted.current = false;
      showSnackbar(t('editor.photoNotSaved'));
      return false;
    }
    writeItem(values, photoFields);
    playSuccessHaptic();
    return true;
  };

  return { saveItem, isFull };
}
