import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import Illustration from '../Illustration';

const AllDoneCard = () => {
  const { t } = useTranslation('checklist');
  return (
    <Card style={styles.card}>
      <Illustration name="balloons" size={80} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading" color="success">
          {t('allDone.title')}
        </AppText>
        <AppText color="secondaryText">{t('allDone.message')}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});

export default AllDoneCard;
