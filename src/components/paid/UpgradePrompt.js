import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyView from '../EmptyView';
import ScrollContent from '../ScrollContent';

/** What a free user sees in place of a paid feature. */
const UpgradePrompt = (emptyViewProps) => {
  const { t } = useTranslation('paid');
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyView
        {...emptyViewProps}
        action={{ label: t('discover'), onPress: () => navigation.navigate('Upgrade') }}
      />
    </ScrollContent>
  );
};

export default UpgradePrompt;
