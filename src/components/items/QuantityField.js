import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QUANTITY_RANGE } from '../../api/generated/limits';
import { shouldSuggestGroupGift } from '../../utils/itemForm';
import Notice from '../Notice';
import QuantityStepper from '../QuantityStepper';

/** The quantity, which a group gift does not have, and the suggestion to make a costly item a group gift. */
const QuantityField = ({ isModeLocked }) => {
  const { t } = useTranslation('items');
  const { setValue } = useFormContext();
  const values = useWatch();
  const changeValue = (name, value) => setValue(name, value, { shouldDirty: true });
  if (values.isGroupGift) {
    return <Notice tone="neutral" icon="account-multiple" message={t('editor.groupGift')} />;
  }

  return (
    <>
      <QuantityStepper
        {...QUANTITY_RANGE}
        label={t('editor.quantity')}
        value={values.quantityWanted}
        onChange={(quantity) => changeValue('quantityWanted', quantity)}
      />
      {!isModeLocked && shouldSuggestGroupGift(values) && (
        <Notice
          icon="account-multiple"
          message={t('options.suggestion')}
          action={{ label: t('options.acceptSuggestion'), onPress: () => changeValue('isGroupGift', true) }}
        />
      )}
    </>
  );
};

export default QuantityField;
