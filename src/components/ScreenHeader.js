import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import AppIconButton from './AppIconButton';
import AppText from './AppText';

/** A back arrow, or a cross on a modal screen, then the title. `children` are the actions on the right. */
const ScreenHeader = ({ title, isModal, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <AppIconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? t('close') : t('back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title ? (
          <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
  },
  title: { flex: 1 },
});

export default ScreenHeader;
