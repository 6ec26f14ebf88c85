import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { toCalendarDate } from '../../utils/dates';
import { createTextValidator } from '../../utils/validation';
import Card from '../Card';
import DateField from '../DateField';
import FormField from '../FormField';
import SwitchRow from '../SwitchRow';

const BirthFields = ({ control, savedBirthDate }) => {
  const { t } = useTranslation('share');
  const { field: showBabyName } = useController({ control, name: 'showBabyName' });
  // The saved date can be tomorrow here, if the co-owner announced it from another time zone.
  const validateDate = (date) =>
    date <= toCalendarDate(new Date()) || date === savedBirthDate || t('birth.futureDate');

  return (
    <Card>
      <DateField
        control={control}
        name="birthDate"
        label={t('birth.date')}
        isClearable={false}
        validate={validateDate}
      />
      <FormField
        control={control}
        name="babyName"
        label={t('birth.babyName')}
        placeholder={t('common:optional')}
        validate={createTextValidator(t, { maxLength: MAX_LENGTHS.OptionalName })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SwitchRow title={t('birth.showBabyName')} isOn={showBabyName.value} onChange={showBabyName.onChange} />
      <FormField
        multiline
        control={control}
        name="birthMessage"
        label={t('birth.message')}
        placeholder={t('common:optional')}
        validate={createTextValidator(t, { maxLength: MAX_LENGTHS.LongText })}
      />
    </Card>
  );
};

export default BirthFields;
