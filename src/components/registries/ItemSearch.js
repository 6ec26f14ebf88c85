import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ITEM_CATEGORIES } from '../../api/generated/limits';
import { spacing } from '../../constants/theme';
import AppIconButton from '../AppIconButton';
import ChoiceChips from '../ChoiceChips';
import InputBox from '../InputBox';

/** The search field, and a chip for each category that `items` use. Going back calls `onChange(null)`. */
const ItemSearch = ({ items, search, onChange }) => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const categoryOptions = ITEM_CATEGORIES.filter(
    (category) => category === search.category || items.some((item) => item.category === category),
  ).map((category) => ({ value: category, label: t(`common:categories.${category}`) }));
  const setQuery = (query) => onChange({ ...search, query });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // Android back and the header's arrow dispatch GO_BACK. A swipe, or a deletion, still leaves the screen.
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        onChange(null);
      }),
    [navigation, onChange],
  );

  return (
    <View style={styles.panel}>
      <InputBox
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        icon="magnify"
        label={t('search.label')}
        placeholder={t('search.label')}
        value={search.query}
        onChangeText={setQuery}
        accessory={
          search.query !== '' && (
            <AppIconButton
              icon="close-circle"
              color="secondaryText"
              label={t('search.clear')}
              onPress={() => setQuery('')}
            />
          )
        }
        style={styles.input}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <ChoiceChips
          label={t('search.category')}
          background="surface"
          options={[{ value: 'all', label: t('search.allCategories') }, ...categoryOptions]}
          value={search.category}
          onChange={(category) => onChange({ ...search, category })}
          style={styles.chips}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingTop: spacing.xs },
  input: { marginHorizontal: spacing.lg },
  chips: { flexWrap: 'nowrap', paddingHorizontal: spacing.lg },
});

export default ItemSearch;
