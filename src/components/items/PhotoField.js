import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, shadow, spacing } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import ItemPhoto from '../ItemPhoto';
import SpringPressable from '../SpringPressable';

const PHOTO_SIZE = 76;
const BADGE_SIZE = 28;

/** `item` is the stored item, if any, whose own copy of the photo shows until the user changes it. */
const PhotoField = ({ item }) => {
  const { t } = useTranslation('items');
  const { pickPhoto, photoSourceDialog } = usePhotoPicker();
  const category = useWatch({ name: 'category' });
  const {
    field: { value: photoUri, onChange },
    fieldState: { isDirty },
  } = useController({ name: 'photoUri' });

  const handlePress = async () => {
    const uri = await pickPhoto({ onRemove: photoUri ? () => onChange('') : undefined });
    if (uri) onChange(uri);
  };

  return (
    <>
      <SpringPressable
        aria-label={t(photoUri ? 'editor.changePhoto' : 'photoPicker.title')}
        onPress={handlePress}
      >
        <ItemPhoto
          item={{ category, imageUrl: photoUri, photo: isDirty ? null : item?.photo }}
          size={PHOTO_SIZE}
        />
        <View style={styles.badge}>
          <Icon source={photoUri ? 'pencil' : 'camera'} size={16} color={colors.primary} />
        </View>
      </SpringPressable>
      {photoSourceDialog}
    </>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadow,
  },
});

export default PhotoField;
