import { useTranslation } from 'react-i18next';
import RowGroup from '../RowGroup';
import SettingsRow from '../SettingsRow';

const BENEFITS = [
  { name: 'registries', icon: 'infinity', tone: 'primary' },
  { name: 'stats', icon: 'chart-timeline-variant-shimmer', tone: 'warning' },
  { name: 'notifications', icon: 'bell', tone: 'accent' },
];

const BenefitList = () => {
  const { t } = useTranslation('paid');
  return (
    <RowGroup>
      {BENEFITS.map(({ name, icon, tone }) => (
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
