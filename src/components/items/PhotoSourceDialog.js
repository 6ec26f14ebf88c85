import { useTranslation } from 'react-i18next';
import AppButton from '../AppButton';
import AppDialog from '../AppDialog';

/** Calls `onClose` with 'camera', 'library' or null. */
const PhotoSourceDialog = ({ onClose }) => {
  const { t } = useTranslation('items');
  return (
    <AppDialog title={t('photoPicker.title')} onDismiss={() => onClose(null)}>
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
      <AppButton variant="text" label={t('common:cancel')} onPress={() => onClose(null)} />
    </AppDialog>
  );
};

export default PhotoSourceDialog;
