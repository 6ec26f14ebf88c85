import { useForm } from 'react-hook-form';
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
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useSessionActions, useSessionState } from '../hooks/useSession';

const MAX_LOGO_SIZE = 200;
const LOGO_HEIGHT_RATIO = 0.22;

const WelcomeScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation('signIn');
  const expiredEmail = useSessionState((state) => state.expiredEmail);
  const { requestCode } = useSessionActions();
  const getErrorMessage = useErrorMessage();
  const windowHeight = useWindowDimensions().height;
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { email: expiredEmail ?? '' },
  });

  const handleSend = handleSubmit(async (values) => {
    const email = values.email.trim().toLowerCase();
    try {
      await requestCode({ email, locale: i18n.language });
      navigation.navigate('Code', { email });
    } catch (error) {
      const message =
        error.code === 'invalid_request' ? t('common:validation.email') : getErrorMessage(error);
      setError('email', { message });
    }
  });

  return (
    <ScreenLayout>
      <FormContent>
        <View style={styles.hero}>
          <Illustration name="logo" size={Math.min(MAX_LOGO_SIZE, windowHeight * LOGO_HEIGHT_RATIO)} />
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
