import { mapValues, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { colors } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
import { createTextValidator } from '../../utils/validation';
import AppButton from '../AppButton';
import Card from '../Card';
import DateField from '../DateField';
import FormContent from '../FormContent';
import FormField from '../FormField';
import RowGroup from '../RowGroup';
import SettingsRow from '../SettingsRow';

const EMPTY_VALUES = {
  title: '',
  babyName: '',
  dueDate: null,
  welcome: '',
  deliveryDetails: '',
  paymentInstructions: '',
};

const GIFT_FIELDS = ['deliveryDetails', 'paymentInstructions'];

/**
 * `registry` is absent for a new one. `focusedField`, one of GIFT_FIELDS, starts visible and focused.
 * `onSave` receives the changed fields, once.
 */
const RegistryForm = ({ registry, focusedField, onSave }) => {
  const { t } = useTranslation('registries');
  const form = useForm({
    mode: 'onTouched',
    defaultValues: mapValues(EMPTY_VALUES, (emptyValue, name) => registry?.[name] ?? emptyValue),
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const [hasGiftFields, setHasGiftFields] = useState(
    GIFT_FIELDS.some((name) => registry?.[name] || name === focusedField),
  );

  const handleSave = useSingleSubmit(form, (values) => {
    allowLeaving();
    onSave(pickBy(values, (_, name) => dirtyFields[name]));
  });

  const getOptionalLabel = (name) => t('editor.optionalLabel', { label: t(`editor.${name}.label`) });
  const renderLongTextField = (name) => (
    <FormField
      key={name}
      multiline
      autoFocus={name === focusedField}
      control={control}
      name={name}
      label={getOptionalLabel(name)}
      placeholder={t(`editor.${name}.placeholder`)}
      hint={t(`editor.${name}.hint`)}
      validate={createTextValidator(t, { maxLength: MAX_LENGTHS.LongText })}
    />
  );

  return (
    <FormContent
      footer={<AppButton label={registry ? t('common:save') : t('editor.create')} onPress={handleSave} />}
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label={t('editor.title.label')}
          placeholder={t('editor.title.placeholder')}
          hint={registry ? undefined : t('editor.title.hint')}
          autoFocus={!registry}
          enterKeyHint="done"
          onSubmitEditing={handleSave}
          validate={createTextValidator(t, {
            maxLength: MAX_LENGTHS.Title,
            requiredMessage: t('editor.title.required'),
          })}
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="babyName"
          label={getOptionalLabel('babyName')}
          hint={registry?.showBabyName ? t('editor.babyName.visibleHint') : t('editor.babyName.hiddenHint')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          validate={createTextValidator(t, { maxLength: MAX_LENGTHS.OptionalName })}
        />
        {/* Once announced, the birth date replaces the due date everywhere. */}
        {!registry?.birthDate && (
          <DateField
            control={control}
            name="dueDate"
            label={getOptionalLabel('dueDate')}
            hint={t('editor.dueDate.hint')}
          />
        )}
        {renderLongTextField('welcome')}
      </Card>
      {hasGiftFields ? (
        <Card>{GIFT_FIELDS.map(renderLongTextField)}</Card>
      ) : (
        <RowGroup>
          <SettingsRow
            icon="truck-outline"
            title={t('editor.giftSection.title')}
            description={t('editor.giftSection.description')}
            hasChevron={false}
            accessory={<Icon source="chevron-down" size={22} color={colors.secondaryText} />}
            onPress={() => setHasGiftFields(true)}
          />
        </RowGroup>
      )}
    </FormContent>
  );
};

export default RegistryForm;
