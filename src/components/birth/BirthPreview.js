import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Illustration from '../Illustration';

const PHOTO_SIZE = 144;
const ILLUSTRATION_SIZE = 88;

/** The top of the guest page, with the form's current values. */
const BirthPreview = ({ control }) => {
  const { t } = useTranslation('share', { keyPrefix: 'birth' });
  const { formatDate } = useFormatters();
  const { birthDate, birthMessage, babyName, showBabyName, photoUri } = useWatch({ control });
  const visibleName = showBabyName && babyName.trim();

  return (
    <View style={styles.preview}>
      <AppText variant="small" color="secondaryText" align="center">
        {t('previewLabel')}
      </AppText>
      {photoUri ? (
        <Image source={{ uri: photoUri }} alt={t('photo')} cachePolicy="memory-disk" style={styles.photo} />
      ) : (
        <Illustration name="balloons" size={ILLUSTRATION_SIZE} />
      )}
      <AppText variant="label" color="accent" align="center">
        {t('born', { date: formatDate(birthDate) })}
      </AppText>
      <AppText variant="title" align="center">
        {visibleName ? t('welcomeBaby', { name: visibleName }) : t('babyIsHere')}
      </AppText>
      {birthMessage.trim() ? (
        <AppText color="secondaryText" align="center" numberOfLines={3}>
          {birthMessage.trim()}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.accentTint,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignSelf: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

export default BirthPreview;
