import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PhotoSourceDialog from '../components/items/PhotoSourceDialog';
import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { convertToJpeg } from '../utils/photos';
import { useDialogRequest } from './useDialogRequest';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

/**
 * `pickPhoto()` resolves to the local URI of a JPEG, or null. `pickPhoto({ onRemove })` also offers to remove the
 * current photo. `isPreparing` is true until the picked photo is converted. Render `photoSourceDialog` in the
 * screen.
 */
export function usePhotoPicker() {
  const { t } = useTranslation('items');
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { isOpen, options, openDialog, closeDialog } = useDialogRequest();
  const [isPreparing, setIsPreparing] = useState(false);

  const launchCamera = async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
    const isConfirmed = await requestConfirmation({
      title: t('photoPicker.deniedTitle'),
      message: t('photoPicker.deniedMessage'),
      confirmLabel: t('photoPicker.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
    return { canceled: true };
  };

  const pickPhoto = async ({ onRemove } = {}) => {
    const source = await openDialog({ isRemovable: Boolean(onRemove) });
    if (source === 'remove') onRemove();
    if (source === 'remove' || !source) return null;
    setIsPreparing(true);
    try {
      // The system's photo picker needs no permission.
      const { canceled, assets } = await (source === 'camera'
        ? launchCamera()
        : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
      return canceled ? null : await convertToJpeg(assets[0]);
    } catch {
      showSnackbar(t('photoPicker.failed'));
      return null;
    } finally {
      setIsPreparing(false);
    }
  };

  return {
    pickPhoto,
    isPreparing,
    photoSourceDialog: isOpen && <PhotoSourceDialog {...options} onClose={closeDialog} />,
  };
}
