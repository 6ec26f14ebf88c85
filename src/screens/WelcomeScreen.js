import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppButton from '../components/AppButton';
import AppText from '../components/AppText';
import Card from '../components/Card';
import EmailField from '../components/EmailField';
import FormContent from '../components/FormContent';
import Illustration from '../components/Illustration';
import Notice from '../components/Notice';
import ScreenLayout from '../components/ScreenLayout';
import { spacing } from '../constants/theme';
import { useEmailForm } from '../hooks/useEmailForm';
import { useSessionActions, useSessionState } from '../hooks/useSession';

const MIN_LOGO_SIZE = 96;
const MAX_LOGO_SIZE = 200;
// The texts, the form and the system bars. On a short phone the logo shrinks, so that they fit.
const RESERVED_HEIGHT = 520;

const WelcomeScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation('signIn');
  const expiredEmail = useSessionState((state) => state.expiredEmail);
  const { requestCode } = useSessionActions();
  const logoSize = clamp(useWindowDimensions().height - RESERVED_HEIGHT, MIN_LOGO_SIZE, MAX_LOGO_SIZE);
  const { control, formState, handleSend } = useEmailForm({
    defaultEmail: expiredEmail,
    async onSend(email) {
      await requestCode({ email, locale: i18n.language });
      navigation.navigate('Code', { email });
    },
  });

  return (
    <ScreenLayout>
      <FormContent>
        <View style={styles.hero}>
          <Illustration name="logo" size={logoSize} />
          <AppText variant="brand" role="heading" maxFontSizeMultiplier={1.3}>
            Nidelle
          </AppText>
          <AppText variant="lead" color="secondaryText" align="center">
            {t('tagline')}
          </AppText>
        </View>
        <Card style={styles.card}>
          {expiredEmail && <Notice message={t('sessionExpired')} />}
          <EmailField
            control={control}
            label={t('emailLabel')}
            placeholder={t('emailPlaceholder')}
            autoComplete="email"
            onSubmitEditing={handleSend}
          />
          <AppButton label={t('sendCode')} isLoading={formState.isSubmitting} onPress={handleSend} />
          <AppText variant="caption" color="secondaryText" align="center">
            {t('promise')}
          </AppText>
        </Card>
      </FormContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  card: { padding: spacing.lg + spacing.xs },
});

export default WelcomeScreen;
