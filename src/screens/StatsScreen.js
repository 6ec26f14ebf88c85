import { useTranslation } from 'react-i18next';
import MissingScreen from '../components/MissingScreen';
import UpgradePrompt from '../components/paid/UpgradePrompt';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import StatsReport from '../components/stats/StatsReport';
import { useAccountState, useRegistry } from '../hooks/useAccount';

const StatsScreen = ({ route }) => {
  const { t } = useTranslation('paid');
  const registry = useRegistry(route.params.registryId);
  const isPremium = useAccountState((state) => state.user.isPremium);
  if (!registry) return <MissingScreen />;

  return (
    <ScreenLayout header={<ScreenHeader title={t('stats.title')} />}>
      {isPremium ? (
        <StatsReport key={registry.id} registry={registry} />
      ) : (
        <UpgradePrompt
          illustration="chart"
          title={t('stats.promptTitle')}
          message={t('stats.promptMessage')}
        />
      )}
    </ScreenLayout>
  );
};

export default StatsScreen;
