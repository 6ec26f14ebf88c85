import { useTranslation } from 'react-i18next';
import AppButton from '../AppButton';
import AppDialog from '../AppDialog';

/** Calls `onClose` with 'camera', 'library', 'remove' or null. */
const PhotoSourceDialog = ({ isRemovable, onClose }) => {
  const { t } = useTranslation('items');
  return (
    <AppDialog
      title={t(isRemovable ? 'editor.changePhoto' : 'photoPicker.title')}
      onDismiss={() => onClose(null)}
    >
      <AppButton
        variant="tonal"
        icon="camera-outline"
        label={t('photoPicker.camera')}
        onPress={() => onClose('camera')}
      />
      <AppButton
        variant="tonal"
        icon="image-outline"
        label={t('photoPicker.library')}
        onPress={() => onClose('library')}
      />
      {isRemovable && (
        <AppButton
          variant="destructiveText"
          label={t('photoPicker.remove')}
          onPress={() => onClose('remove')}
        />
      )}
      <AppButton variant="text" label={t('common:cancel')} onPress={() => onClose(null)} />
    </AppDialog>
  );
};

export default PhotoSourceDialog;
