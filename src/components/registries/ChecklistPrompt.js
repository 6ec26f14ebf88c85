import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChecklistProgress } from '../../hooks/useChecklistProgress';
import { openChecklist } from '../../navigation/openScreen';
import ItemPhoto from '../ItemPhoto';
import PromptCard, { PROMPT_IMAGE_SIZE } from './PromptCard';

/** Points to the hospital bag until it is complete, then to the first incomplete category. */
const ChecklistPrompt = () => {
  const { t } = useTranslation('registries');
  const navigation = useNavigation();
  const { categories } = useChecklistProgress();
  const incompleteCategories = categories.filter(({ doneCount, totalCount }) => doneCount < totalCount);
  if (incompleteCategories.length === 0) return null;

  const { category, doneCount, totalCount } =
    incompleteCategories.find((progress) => progress.category === 'hospital_bag') ?? incompleteCategories[0];
  return (
    <PromptCard
      image={<ItemPhoto item={{ category }} size={PROMPT_IMAGE_SIZE} />}
      title={t(`checklistPrompt.titles.${category}`)}
      description={t('checklistPrompt.progress', { count: doneCount, total: totalCount })}
      onPress={() => openChecklist(navigation, { category })}
    />
  );
};

export default ChecklistPrompt;
