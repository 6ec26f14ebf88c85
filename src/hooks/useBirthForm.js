import { useNavigation } from '@react-navigation/native';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { openRegistryScreen } from '../navigation/openScreen';
import { toCalendarDate } from '../utils/dates';
import { playSuccessHaptic } from '../utils/haptics';
import { useAccountActions } from './useAccount';
import { useClaimsReveal } from './useClaimsReveal';
import { useDiscardGuard } from './useDiscardGuard';
import { useSingleSubmit } from './useSingleSubmit';

const getDefaultValues = (registry) => ({
  birthDate: registry.birthDate ?? toCalendarDate(new Date()),
  birthMessage: registry.birthMessage ?? '',
  babyName: registry.babyName ?? '',
  showBabyName: registry.showBabyName,
  photoUri: registry.birthPhoto?.detailUrl ?? null,
});

/** The form that announces the birth, or edits or withdraws the announcement. */
export function useBirthForm(registry) {
  const { t } = useTranslation('share', { keyPrefix: 'birth' });
  const navigation = useNavigation();
  const { addPhoto, updateRegistry } = useAccountActions();
  const requestConfirmation = useConfirmation();
  const revealClaims = useClaimsReveal();
  const showSnackbar = useSnackbar();
  // As of opening, so that the form keeps its wording while it closes.
  const [isAnnounced] = useState(Boolean(registry.birthDate));
  const form = useForm({ mode: 'onTouched', defaultValues: getDefaultValues(registry) });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  /** Leaves out untouched fields, which would overwrite the co-owner's edits. */
  async function createChanges(values) {
    const { photoUri, ...changes } = pickBy(values, (_value, name) => dirtyFields[name]);
    if (!registry.birthDate) changes.birthDate = values.birthDate;
    if (dirtyFields.photoUri) changes.birthPhotoId = photoUri && (await addPhoto(registry.id, photoUri));
    return changes;
  }

  const handleSave = useSingleSubmit(form, async (values) => {
    try {
      updateRegistry(registry.id, await createChanges(values));
    } catch {
      showSnackbar(t('photoFailed'));
      return false;
    }
    playSuccessHaptic();
    allowLeaving();
    const isRevealed =
      !isAnnounced && registry.hideClaims && (await revealClaims(registry, { message: t('revealMessage') }));
    showSnackbar(isAnnounced ? t('updated') : t('announced'));
    if (isRevealed) openRegistryScreen(navigation, 'Gifts', { registryId: registry.id });
    else navigation.goBack();
    return true;
  });

  const handleWithdraw = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('withdraw.title'),
      message: t('withdraw.message', { title: registry.title }),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    updateRegistry(registry.id, { birthDate: null, birthMessage: null, birthPhotoId: null });
    showSnackbar(t('withdraw.done'));
    allowLeaving();
    navigation.goBack();
  };

  return { control: form.control, isAnnounced, isSaving: isSubmitting, handleSave, handleWithdraw };
}
