import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAccountActions } from '../../hooks/useAccount';
import { useConfirmedOnlineAction } from '../../hooks/useConfirmedOnlineAction';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import Illustration from '../Illustration';

const InvitationCard = ({ invitation: { id, registryTitle: title, inviterName, inviterEmail } }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { acceptInvitation, declineInvitation } = useAccountActions();
  // Anyone can choose any display name, so the address always shows.
  const inviter = inviterName ? `${inviterName} (${inviterEmail})` : inviterEmail;

  const acceptance = useOnlineAction(async () => {
    const registryId = await acceptInvitation(id);
    showSnackbar(t('invitation.accepted'));
    navigation.navigate('RegistryDetail', { registryId });
  });
  const refusal = useConfirmedOnlineAction({
    question: {
      title: t('invitation.declineTitle', { title }),
      message: t('invitation.declineMessage'),
      confirmLabel: t('invitation.declineConfirm'),
    },
    action: () => declineInvitation(id),
    successMessage: t('invitation.declined'),
  });

  return (
    <Card>
      <View style={styles.summary}>
        <Illustration name="envelope" size={64} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {t('invitation.title', { title })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('invitation.message', { inviter })}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <AppButton
          isCompact
          variant="tonal"
          label={t('invitation.decline')}
          isLoading={refusal.isRunning}
          isDisabled={!refusal.isOnline || acceptance.isRunning}
          onPress={() => refusal.run()}
          style={styles.button}
        />
        <AppButton
          isCompact
          label={t('invitation.accept')}
          isLoading={acceptance.isRunning}
          isDisabled={!acceptance.isOnline || refusal.isRunning}
          onPress={() => acceptance.run()}
          style={styles.button}
        />
      </View>
      {!acceptance.isOnline && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('common:needsConnection')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

export default InvitationCard;
