import { useTranslation } from 'react-i18next';
import { useBirthForm } from '../../hooks/useBirthForm';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import FormContent from '../FormContent';
import BirthFields from './BirthFields';
import BirthPhotoButtons from './BirthPhotoButtons';
import BirthPreview from './BirthPreview';

const BirthForm = ({ registry }) => {
  const { t } = useTranslation('share');
  const { control, isAnnounced, isSaving, handleSave, handleWithdraw } = useBirthForm(registry);

  return (
    <FormContent
      footer={
        <AppButton
          label={isAnnounced ? t('common:save') : t('birth.announce')}
          isLoading={isSaving}
          onPress={handleSave}
        />
      }
    >
      {!isAnnounced && <AppText color="secondaryText">{t('birth.introduction')}</AppText>}
      <Card>
        <BirthPreview control={control} />
        <BirthPhotoButtons control={control} />
      </Card>
      <BirthFields control={control} savedBirthDate={registry.birthDate} />
      {isAnnounced && (
        <AppButton variant="destructiveText" label={t('birth.withdraw.action')} onPress={handleWithdraw} />
      )}
    </FormContent>
  );
};

export default BirthForm;
