import { useTranslation } from 'react-i18next';
import ClaimDataGate from '../components/gifts/ClaimDataGate';
import GuestList from '../components/gifts/GuestList';
import MissingScreen from '../components/MissingScreen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useLiveRegistry } from '../hooks/useLiveRegistry';

const SKELETON_HEIGHTS = [248, 192, 192];

const GiftsScreen = ({ route }) => {
  const { t } = useTranslation('gifts');
  const registry = useLiveRegistry(route.params.registryId);
  if (!registry) return <MissingScreen />;

  return (
    <ScreenLayout header={<ScreenHeader title={t('title')} />}>
      <ClaimDataGate registry={registry} skeletonHeights={SKELETON_HEIGHTS}>
        <GuestList registry={registry} />
      </ClaimDataGate>
    </ScreenLayout>
  );
};

export default GiftsScreen;
