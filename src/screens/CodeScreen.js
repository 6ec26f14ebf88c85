import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '../components/AppButton';
import AppText from '../components/AppText';
import Card from '../components/Card';
import FieldFrame from '../components/FieldFrame';
import FormContent from '../components/FormContent';
import Illustration from '../components/Illustration';
import InputBox from '../components/InputBox';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { fonts, spacing } from '../constants/theme';
import { useSnackbar } from '../context/SnackbarContext';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useSessionActions } from '../hooks/useSession';
import { CODE_LENGTH, parseCode } from '../utils/signInCode';

const CodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t, i18n } = useTranslation('signIn');
  const { requestCode, verifyCode } = useSessionActions();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [runningRequest, setRunningRequest] = useState(null);

  const runRequest = async (name, sendRequest) => {
    if (runningRequest) return;
    setRunningRequest(name);
    setErrorMessage(null);
    await sendRequest().catch((error) => setErrorMessage(getErrorMessage(error)));
    setRunningRequest(null);
  };

  const submitCode = (digits) => {
    if (digits.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    return runRequest('verify', () => verifyCode({ email, code: digits }));
  };

  const handleChange = (text) => {
    const digits = parseCode(text, errorMessage && code.length === CODE_LENGTH ? code : undefined);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  };

  const handleResend = () =>
    runRequest('resend', async () => {
      await requestCode({ email, locale: i18n.language });
      setCode('');
      showSnackbar(t('code.resent'));
    });

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <FormContent>
        <Illustration name="envelope" size={104} hasHalo />
        <AppText variant="display" role="heading" align="center">
          {t('code.title')}
        </AppText>
        <View accessible style={styles.message}>
          <AppText color="secondaryText" align="center">
            {t('code.message')}
          </AppText>
          <AppText variant="bodyStrong" align="center">
            {email}
          </AppText>
        </View>
        <Card>
          <FieldFrame label={t('code.label')} hint={t('code.hint')} error={errorMessage}>
            <InputBox
              label={t('code.label')}
              value={code}
              hasError={Boolean(errorMessage)}
              autoFocus
              inputMode="numeric"
              autoComplete="one-time-code"
              maxFontSizeMultiplier={1.2}
              inputStyle={styles.code}
              onChangeText={handleChange}
              onSubmitEditing={() => submitCode(code)}
            />
          </FieldFrame>
          <AppButton
            label={t('code.submit')}
            isLoading={runningRequest === 'verify'}
            onPress={() => submitCode(code)}
          />
          <AppButton
            variant="text"
            isCompact
            label={t('code.resend')}
            isLoading={runningRequest === 'resend'}
            onPress={handleResend}
          />
        </Card>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('code.spamHint')}
        </AppText>
      </FormContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
  code: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});

export default CodeScreen;
