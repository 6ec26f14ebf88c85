import { useTranslation } from 'react-i18next';
import { LIMITS } from '../api/generated/limits';
import { useSnackbar } from '../context/SnackbarContext';
import { playSuccessHaptic } from '../utils/haptics';
import { getGroupGiftLock, getItemChanges, hasGroupGiftChange, toItemFields } from '../utils/itemForm';
import { isHttpUrl } from '../utils/productLinks';
import { useAccountActions } from './useAccount';

/** `saveItem(values)` creates an item, or updates `item`. It resolves to false, after a snackbar, if it cannot. */
export function useItemSave({ registry, item, initialValues, checklistEntryId }) {
  const { t } = useTranslation('items');
  const { addPhoto, createItem, updateChecklistEntry, updateItem } = useAccountActions();
  const showSnackbar = useSnackbar();
  const isFull = !item && registry.items.length >= LIMITS.maxItemsPerRegistry;

  const getRefusal = (values) => {
    if (isFull) return t('editor.full');
    // The controls are locked, but a claim can arrive after the user has changed them.
    const isLocked =
      getGroupGiftLock(registry, item) && hasGroupGiftChange(item, getItemChanges(initialValues, values));
    return isLocked ? t('errors:group_gift_locked') : null;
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
    const refusal = getRefusal(values);
    if (refusal) {
      showSnackbar(refusal);
      return false;
    }

    const photoFields = await preparePhotoFields(values.photoUri).catch(() => null);
    if (!photoFields) {
      showSnackbar(t('editor.photoNotSaved'));
      return false;
    }
    writeItem(values, photoFields);
    playSuccessHaptic();
    return true;
  };

  return { saveItem, isFull };
}
