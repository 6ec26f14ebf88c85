import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { spacing } from '../../constants/theme';
import { createTextValidator } from '../../utils/validation';
import Card from '../Card';
import FormField from '../FormField';
import CategoryField from './CategoryField';
import PhotoField from './PhotoField';

/** `children` are the price and quantity fields. */
const ItemFieldsCard = ({ item, onPhotoSelection, children }) => {
  const { t } = useTranslation('items');
  const { control, setFocus } = useFormContext();

  return (
    <Card>
      <View style={styles.nameRow}>
        <PhotoField item={item} onSelection={onPhotoSelection} />
        <FormField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          multiline
          inputStyle={styles.growingInput}
          enterKeyHint="next"
          submitBehavior="submit"
          validate={createTextValidator(t, {
            maxLength: MAX_LENGTHS.ItemName,
            requiredMessage: t('editor.nameRequired'),
          })}
          onSubmitEditing={() => setFocus('price')}
          style={styles.name}
        />
      </View>
      {children}
      <CategoryField />
      <FormField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        multiline
        inputStyle={styles.growingInput}
        validate={createTextValidator(t, { maxLength: MAX_LENGTHS.LongText })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  // One line high until its text wraps, as a shop's product names do. iOS cannot centre multiline text.
  growingInput: { minHeight: 0, paddingVertical: spacing.md + 3 },
});

export default ItemFieldsCard;
