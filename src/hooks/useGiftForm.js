import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { createGiftRecord } from '../utils/giftRecord';
import { playSuccessHaptic } from '../utils/haptics';
import { useAccountActions } from './useAccount';
import { useDiscardGuard } from './useDiscardGuard';
import { useSingleSubmit } from './useSingleSubmit';

const DEFAULT_VALUES = { source: 'recorded', giverName: '', quantity: 1, amount: '' };

/** The form that records a gift of `item`, which is undefined until one is chosen. */
export function useGiftForm(item) {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { recordGift } = useAccountActions();
  const showSnackbar = useSnackbar();
  const form = useForm({ mode: 'onTouched', defaultValues: DEFAULT_VALUES });
  const { dirtyFields, isSubmitting, isSubmitSuccessful } = form.formState;
  const allowLeaving = useDiscardGuard(Boolean(dirtyFields.giverName || dirtyFields.amount));

  const handleSave = useSingleSubmit(form, (values) => {
    const record = createGiftRecord(item, values);
    recordGift(item.registryId, item.id, record);
    playSuccessHaptic();
    showSnackbar(
      record.giverName ? t('record.recordedDone', { name: record.giverName }) : t('record.ownedDone'),
    );
    allowLeaving();
    navigation.goBack();
  });

  // Only the giver's name carries over to another item.
  const resetItemValues = () =>
    form.reset({ ...DEFAULT_VALUES, giverName: form.getValues('giverName') }, { keepDefaultValues: true });

  return {
    control: form.control,
    handleSave,
    focusAmount: () => form.setFocus('amount'),
    // Once saved, the form stays while the screen closes, although its item may now be given.
    isRecordable: item?.status === 'available' || isSubmitting || isSubmitSuccessful,
    resetItemValues,
  };
}
