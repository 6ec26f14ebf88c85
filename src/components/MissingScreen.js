import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openRegistryScreen } from '../navigation/openScreen';
import EmptyView from './EmptyView';
import ScreenHeader from './ScreenHeader';
import ScreenLayout from './ScreenLayout';
import ScrollContent from './ScrollContent';

/** Replaces a screen whose registry or item was deleted, here or by the co-owner. */
const MissingScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader />}>
      <ScrollContent>
        <EmptyView
          illustration="magnifier"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => openRegistryScreen(navigation, 'Registries') }}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default MissingScreen;
