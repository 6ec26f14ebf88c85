import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { ITEM_CATEGORIES } from '../../api/generated/limits';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import ChoiceDialog from '../ChoiceDialog';
import FieldFrame from '../FieldFrame';
import { inputOutlineStyle } from '../InputBox';
import ItemPhoto from '../ItemPhoto';
import SpringPressable from '../SpringPressable';

const THUMBNAIL_SIZE = 36;

const CategoryField = () => {
  const { t } = useTranslation('items');
  const { value, onChange } = useController({ name: 'category' }).field;
  const [isChoosing, setIsChoosing] = useState(false);

  const options = ITEM_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common:categories.${category}`),
    thumbnail: <ItemPhoto item={{ category }} size={THUMBNAIL_SIZE} />,
  }));
  const selectedOption = options.find((option) => option.value === value);
  const label = t('editor.category');

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsChoosing(true);
  };

  return (
    <FieldFrame label={label}>
      <SpringPressable
        aria-label={`${label}, ${selectedOption.label}`}
        onPress={handleOpen}
        style={[inputOutlineStyle, styles.button]}
      >
        {selectedOption.thumbnail}
        <AppText style={styles.text}>{selectedOption.label}</AppText>
        <Icon source="chevron-down" size={20} color={colors.primary} />
      </SpringPressable>
      {isChoosing && (
        <ChoiceDialog
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: { gap: spacing.md, paddingLeft: spacing.sm, paddingRight: spacing.md },
  text: { flex: 1, fontSize: 16 },
});

export default CategoryField;
