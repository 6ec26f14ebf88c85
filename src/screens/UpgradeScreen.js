import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '../components/AppButton';
import AppText from '../components/AppText';
import Illustration from '../components/Illustration';
import Notice from '../components/Notice';
import BenefitList from '../components/paid/BenefitList';
import OfferPicker from '../components/paid/OfferPicker';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';
import { spacing } from '../constants/theme';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccountState } from '../hooks/useAccount';
import { useFormatters } from '../hooks/useFormatters';
import { playSuccessHaptic } from '../utils/haptics';

/**
 * `returnTo` is the route that the user was heading for. Without it, a purchase returns to the previous screen.
 * `isRegistryLimitReached` says that the free tier's limit opened this screen.
 */
const UpgradeScreen = ({ navigation, route }) => {
  const { returnTo, isRegistryLimitReached } = route.params ?? {};
  const { t } = useTranslation('paid');
  const { formatDate } = useFormatters();
  const showSnackbar = useSnackbar();
  const user = useAccountState((state) => state.user);

  const handleContinue = () => {
    // The user may have closed the screen while the store was answering.
    if (!navigation.isFocused()) return;
    if (returnTo) navigation.replace(returnTo.name, returnTo.params);
    else navigation.goBack();
  };

  const handleSuccess = () => {
    playSuccessHaptic();
    showSnackbar(t('upgrade.welcome'));
    handleContinue();
  };

  return (
    <ScreenLayout header={<ScreenHeader isModal />}>
      <ScrollContent>
        <View style={styles.hero}>
          <Illustration name="logo" size={112} />
          <AppText variant="display" role="heading" align="center">
            Nidelle Plus
          </AppText>
          <AppText color="secondaryText" align="center">
            {t(isRegistryLimitReached && !user.isPremium ? 'upgrade.limitTagline' : 'upgrade.tagline')}
          </AppText>
        </View>
        <BenefitList isPushAvailable={user.isPushAvailable} />
        {user.isPremium ? (
          <>
            <Notice
              tone="success"
              message={t('upgrade.subscribed', { date: formatDate(user.premiumUntil) })}
            />
            <AppButton label={t('common:done')} onPress={handleContinue} />
          </>
        ) : (
          <OfferPicker isRegistryLimitReached={isRegistryLimitReached} onSuccess={handleSuccess} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, marginTop: -spacing.sm, marginBottom: spacing.xs },
});

export default UpgradeScreen;
