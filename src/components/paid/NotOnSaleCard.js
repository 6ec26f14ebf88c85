import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccountState } from '../../hooks/useAccount';
import { openRegistryScreen } from '../../navigation/openScreen';
import { isActiveRegistry } from '../../utils/registries';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';

/** With `isRegistryLimitReached`, it leads to the registry that a free user can archive. */
const NotOnSaleCard = ({ isRegistryLimitReached }) => {
  const { t } = useTranslation('paid');
  const navigation = useNavigation();
  const activeRegistry = useAccountState(({ registries, user }) =>
    registries.find((registry) => registry.creatorId === user.id && isActiveRegistry(registry)),
  );
  const registryToArchive = isRegistryLimitReached && activeRegistry;

  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading" align="center">
        {t('notOnSale.title')}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {registryToArchive
          ? t('notOnSale.archiveMessage', { title: registryToArchive.title })
          : t('notOnSale.message')}
      </AppText>
      {registryToArchive ? (
        <AppButton
          label={t('notOnSale.openRegistry')}
          onPress={() =>
            openRegistryScreen(navigation, 'RegistryDetail', { registryId: registryToArchive.id })
          }
        />
      ) : (
        <AppButton label={t('notOnSale.continue')} onPress={() => navigation.goBack()} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg + spacing.xs },
  message: { marginBottom: spacing.sm },
});

export default NotOnSaleCard;
