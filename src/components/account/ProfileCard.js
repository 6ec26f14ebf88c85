import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import Illustration from '../Illustration';

const ProfileCard = ({ user }) => {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  return (
    <Card style={styles.card}>
      <Illustration name="logo" size={56} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" selectable>
          {user.email}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {user.isPremium ? t('plan.plus', { date: formatDate(user.premiumUntil) }) : t('plan.free')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs / 2 },
});

export default ProfileCard;
