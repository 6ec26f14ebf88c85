import { useTranslation } from 'react-i18next';
import AppFab from '../components/AppFab';
import ClaimDataGate from '../components/gifts/ClaimDataGate';
import GuestList from '../components/gifts/GuestList';
import MissingScreen from '../components/MissingScreen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useLiveRegistry } from '../hooks/useLiveRegistry';

const SKELETON_HEIGHTS = [248, 192, 192];

const GiftsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('gifts');
  const { registryId } = route.params;
  const registry = useLiveRegistry(registryId);
  if (!registry) return <MissingScreen />;

  return (
    <ScreenLayout header={<ScreenHeader title={t('title')} />}>
      <ClaimDataGate registry={registry} skeletonHeights={SKELETON_HEIGHTS}>
        <GuestList registry={registry} />
        <AppFab label={t('record.title')} onPress={() => navigation.navigate('RecordGift', { registryId })} />
      </ClaimDataGate>
    </ScreenLayout>
  );
};

export default GiftsScreen;
