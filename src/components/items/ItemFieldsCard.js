import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ITEM_CATEGORIES, MAX_LENGTHS } from '../../api/generated/limits';
import { spacing } from '../../constants/theme';
import { createTextValidator } from '../../utils/validation';
import Card from '../Card';
import ChoiceChips from '../ChoiceChips';
import FieldFrame from '../FieldFrame';
import FormField from '../FormField';
import PhotoField from './PhotoField';

/** `children` are the price and quantity fields. */
const ItemFieldsCard = ({ item, children }) => {
  const { t } = useTranslation('items');
  const { control, setFocus } = useFormContext();
  const { field: category } = useController({ name: 'category' });

  return (
    <Card>
      <View style={styles.nameRow}>
        <PhotoField item={item} />
        <FormField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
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
      <FieldFrame label={t('editor.category')} style={styles.category}>
        <ChoiceChips
          label={t('editor.category')}
          options={ITEM_CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <FormField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        multiline
        validate={createTextValidator(t, { maxLength: MAX_LENGTHS.LongText })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  category: { gap: 2 },
});

export default ItemFieldsCard;
