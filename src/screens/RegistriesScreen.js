import { useTranslation } from 'react-i18next';
import ErrorView from '../components/ErrorView';
import RegistryList from '../components/registries/RegistryList';
import ScreenLayout from '../components/ScreenLayout';
import SkeletonList from '../components/SkeletonList';
import TabHeader from '../components/TabHeader';
import { useAccountActions, useAccountState } from '../hooks/useAccount';

const SKELETON_HEIGHTS = [214, 88];

const RegistriesContent = () => {
  const hasLoaded = useAccountState((state) => state.hasLoaded);
  const loadError = useAccountState((state) => state.loadError);
  const { refresh } = useAccountActions();

  if (hasLoaded) return <RegistryList />;
  if (loadError) return <ErrorView error={loadError} onRetry={refresh} />;
  return <SkeletonList heights={SKELETON_HEIGHTS} />;
};

const RegistriesScreen = () => {
  const { t } = useTranslation('registries');
  const name = useAccountState((state) => state.user.displayName);
  const greeting = name ? t('home.namedGreeting', { name }) : t('home.greeting');
  return (
    <ScreenLayout header={<TabHeader title={t('home.title')} overline={greeting} />}>
      <RegistriesContent />
    </ScreenLayout>
  );
};

export default RegistriesScreen;
