import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { isActiveRegistry } from '../../utils/registries';
import AppText from '../AppText';

/** The birth date once announced, else the due date. An archived registry shows neither. */
const RegistryDate = ({ registry, dateStyle }) => {
  const { t } = useTranslation('registries');
  const { formatDate } = useFormatters();
  const calendarDate = registry.birthDate ?? registry.dueDate;
  if (!calendarDate || !isActiveRegistry(registry)) return null;

  const date = formatDate(calendarDate, dateStyle);
  return (
    <AppText variant="caption" color="secondaryText">
      {registry.birthDate ? t('date.born', { date }) : t('date.due', { date })}
    </AppText>
  );
};

export default RegistryDate;
