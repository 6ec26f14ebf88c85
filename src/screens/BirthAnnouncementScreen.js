import { useTranslation } from 'react-i18next';
import BirthForm from '../components/birth/BirthForm';
import MissingScreen from '../components/MissingScreen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useRegistry } from '../hooks/useAccount';

const BirthAnnouncementScreen = ({ route }) => {
  const { t } = useTranslation('share');
  const registry = useRegistry(route.params.registryId);
  if (!registry) return <MissingScreen />;

  return (
    <ScreenLayout header={<ScreenHeader isModal title={t('birth.title')} />}>
      <BirthForm registry={registry} />
    </ScreenLayout>
  );
};

export default BirthAnnouncementScreen;
