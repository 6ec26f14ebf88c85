import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAccountActions } from '../../hooks/useAccount';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import AppText from '../AppText';
import Illustration from '../Illustration';
import Notice from '../Notice';
import RowGroup from '../RowGroup';
import ScrollContent from '../ScrollContent';
import SwitchRow from '../SwitchRow';

const TOGGLES = [
  { field: 'notifyItemGiven', icon: 'gift-outline', tone: 'success' },
  { field: 'notifyDailySummary', icon: 'eye', tone: 'primary' },
];

const NotificationToggles = ({ user }) => {
  const { t } = useTranslation('paid');
  const { updateAccount } = useAccountActions();
  const isGranted = usePushRegistration({ shouldPrompt: true });

  return (
    <ScrollContent>
      <Illustration name="bell" size={120} hasHalo />
      {isGranted === false && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t('notifications.denied')}
          action={{ label: t('notifications.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <RowGroup>
        {TOGGLES.map(({ field, icon, tone }) => (
          <SwitchRow
            key={field}
            icon={icon}
            tone={tone}
            title={t(`notifications.${field}.title`)}
            description={t(`notifications.${field}.description`)}
            isOn={user[field]}
            onChange={(isOn) => updateAccount({ [field]: isOn })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('notifications.surpriseHint')}
      </AppText>
    </ScrollContent>
  );
};

export default NotificationToggles;
