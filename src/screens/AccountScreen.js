import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import DisplayNameRow from '../components/account/DisplayNameRow';
import ExportRow from '../components/account/ExportRow';
import LanguageRow from '../components/account/LanguageRow';
import ProfileCard from '../components/account/ProfileCard';
import SignOutRow from '../components/account/SignOutRow';
import AppButton from '../components/AppButton';
import AppText from '../components/AppText';
import RowGroup from '../components/RowGroup';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';
import SettingsRow from '../components/SettingsRow';
import StatusChip from '../components/StatusChip';
import TabHeader from '../components/TabHeader';
import { useAccountState } from '../hooks/useAccount';

const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const user = useAccountState((state) => state.user);

  return (
    <ScreenLayout header={<TabHeader title={t('title')} />}>
      <ScrollContent>
        <ProfileCard user={user} />
        <RowGroup>
          <SettingsRow
            icon="creation"
            tone="warning"
            title={t('plus.title')}
            description={user.isPremium ? t('plus.subscribed') : t('plus.benefits')}
            onPress={() => navigation.navigate('Upgrade')}
          />
        </RowGroup>
        <RowGroup>
          <DisplayNameRow displayName={user.displayName} />
          <LanguageRow locale={user.locale} />
          <SettingsRow
            icon="bell"
            tone="accent"
            title={t('notifications.title')}
            accessibilityHint={user.isPremium ? undefined : t('errors:premium_required')}
            accessory={!user.isPremium && <StatusChip tone="warning" label={t('plus.chip')} />}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </RowGroup>
        <RowGroup>
          <SettingsRow
            icon="shield"
            tone="success"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ExportRow />
          <SignOutRow />
        </RowGroup>
        <AppButton
          variant="destructiveText"
          label={t('deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AccountScreen;
