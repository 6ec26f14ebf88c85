import { useTranslation } from 'react-i18next';
import MissingScreen from '../components/MissingScreen';
import Notice from '../components/Notice';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';
import LinkCard from '../components/share/LinkCard';
import LinkSettings from '../components/share/LinkSettings';
import { useLiveRegistry } from '../hooks/useLiveRegistry';

const ShareScreen = ({ route }) => {
  const { t } = useTranslation('share');
  // Live, because the co-owner may regenerate the link.
  const registry = useLiveRegistry(route.params.registryId);
  if (!registry) return <MissingScreen />;

  return (
    <ScreenLayout header={<ScreenHeader title={t('title')} />}>
      <ScrollContent>
        {registry.status === 'archived' && (
          <Notice tone="neutral" icon="archive-outline" message={t('archived')} />
        )}
        <LinkCard registry={registry} />
        <LinkSettings registry={registry} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default ShareScreen;
