import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import AppButton from '../AppButton';
import AppIconButton from '../AppIconButton';

const BirthPhotoButtons = ({ control }) => {
  const { t } = useTranslation('share', { keyPrefix: 'birth' });
  const { pickPhoto, photoSourceDialog } = usePhotoPicker();
  const {
    field: { value: photoUri, onChange },
  } = useController({ control, name: 'photoUri' });

  const handlePick = async () => {
    const pickedUri = await pickPhoto();
    if (pickedUri) onChange(pickedUri);
  };

  return (
    <View style={styles.row}>
      <AppButton
        isCompact
        variant="tonal"
        icon="camera-outline"
        label={photoUri ? t('changePhoto') : t('addPhoto')}
        onPress={handlePick}
        style={styles.button}
      />
      {photoUri && (
        <AppIconButton
          icon="trash-can-outline"
          color="secondaryText"
          background="neutralTint"
          label={t('removePhoto')}
          onPress={() => onChange(null)}
        />
      )}
      {photoSourceDialog}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});

export default BirthPhotoButtons;
