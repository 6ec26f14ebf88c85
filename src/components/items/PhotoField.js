import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, shadow, spacing } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import ItemPhoto from '../ItemPhoto';
import SpringPressable from '../SpringPressable';

const PHOTO_SIZE = 76;
const BADGE_SIZE = 28;

/**
 * `item` is the stored item, if any, whose own copy of the photo shows until the user changes it.
 * `onSelection` receives a promise that resolves once the form holds the user's selection.
 */
const PhotoField = ({ item, onSelection }) => {
  const { t } = useTranslation('items');
  const { pickPhoto, isPreparing, photoSourceDialog } = usePhotoPicker();
  const category = useWatch({ name: 'category' });
  const {
    field: { value: photoUri, onChange },
    fieldState: { isDirty },
  } = useController({ name: 'photoUri' });

  const badgeIcon = photoUri ? 'pencil' : 'camera';

  const selectPhoto = async () => {
    const uri = await pickPhoto({ onRemove: photoUri ? () => onChange('') : undefined });
    if (uri) onChange(uri);
  };

  return (
    <>
      <SpringPressable
        aria-label={t(photoUri ? 'editor.changePhoto' : 'photoPicker.title')}
        aria-busy={isPreparing}
        disabled={isPreparing}
        onPress={() => onSelection(selectPhoto())}
      >
        <ItemPhoto
          item={{ category, imageUrl: photoUri, photo: isDirty ? null : item?.photo }}
          size={PHOTO_SIZE}
        />
        <View style={styles.badge}>
          {isPreparing ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon source={badgeIcon} size={16} color={colors.primary} />
          )}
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
