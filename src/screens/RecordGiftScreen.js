import { useTranslation } from 'react-i18next';
import ClaimDataGate from '../components/gifts/ClaimDataGate';
import GiftForm from '../components/gifts/GiftForm';
import MissingScreen from '../components/MissingScreen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useLiveRegistry } from '../hooks/useLiveRegistry';

const SKELETON_HEIGHTS = [96, 96, 96, 96];

const RecordGiftScreen = ({ route }) => {
  const { t } = useTranslation('gifts');
  const { registryId, itemId } = route.params;
  const registry = useLiveRegistry(registryId);
  if (!registry) return <MissingScreen />;

  return (
    <ScreenLayout header={<ScreenHeader isModal title={t('record.title')} />}>
      <ClaimDataGate registry={registry} skeletonHeights={SKELETON_HEIGHTS}>
        <GiftForm registry={registry} initialItemId={itemId} />
      </ClaimDataGate>
    </ScreenLayout>
  );
};

export default RecordGiftScreen;
