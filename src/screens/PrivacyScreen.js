import { useTranslation } from 'react-i18next';
import TopicCard from '../components/account/TopicCard';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';

const TOPICS = [
  { name: 'advertising', icon: 'heart', tone: 'accent' },
  { name: 'storage', icon: 'archive', tone: 'primary' },
  { name: 'visibility', icon: 'eye', tone: 'success' },
  { name: 'cookies', icon: 'cookie', tone: 'warning' },
  { name: 'crashReports', icon: 'wrench', tone: 'primary' },
  { name: 'retention', icon: 'clock', tone: 'success' },
];

const PrivacyScreen = () => {
  const { t } = useTranslation('account');
  return (
    <ScreenLayout header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent>
        {TOPICS.map(({ name, icon, tone }) => {
          const { title, ...statements } = t(`privacy.topics.${name}`, { returnObjects: true });
          return (
            <TopicCard
              key={name}
              icon={icon}
              tone={tone}
              title={title}
              statements={Object.values(statements)}
            />
          );
        })}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PrivacyScreen;
