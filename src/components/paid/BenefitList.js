import { useTranslation } from 'react-i18next';
import RowGroup from '../RowGroup';
import SettingsRow from '../SettingsRow';

const BENEFITS = [
  { name: 'registries', icon: 'infinity', tone: 'primary' },
  { name: 'stats', icon: 'chart-timeline-variant-shimmer', tone: 'warning' },
  { name: 'notifications', icon: 'bell', tone: 'accent' },
];

/** Notifications are promised only if the server can send them. */
const BenefitList = ({ isPushAvailable }) => {
  const { t } = useTranslation('paid');
  const benefits = BENEFITS.filter(({ name }) => isPushAvailable || name !== 'notifications');
  return (
    <RowGroup>
      {benefits.map(({ name, icon, tone }) => (
        <SettingsRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`benefits.${name}.title`)}
          description={t(`benefits.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
};

export default BenefitList;
