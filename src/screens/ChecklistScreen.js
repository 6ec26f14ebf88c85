import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKLIST_CATEGORIES } from '../api/generated/limits';
import { CATEGORY_ROW_HEIGHT } from '../components/checklist/CategoryRow';
import ChecklistHeader from '../components/checklist/ChecklistHeader';
import ChecklistList from '../components/checklist/ChecklistList';
import EntryLabelDialog from '../components/checklist/EntryLabelDialog';
import ErrorView from '../components/ErrorView';
import ScreenLayout from '../components/ScreenLayout';
import SkeletonList from '../components/SkeletonList';
import { useChecklist } from '../hooks/useChecklist';
import { useRegistryChoice } from '../hooks/useRegistryChoice';
import { useStableCallback } from '../hooks/useStableCallback';
import { openRegistryScreen } from '../navigation/openScreen';

const SKELETON_HEIGHTS = CHECKLIST_CATEGORIES.map(() => CATEGORY_ROW_HEIGHT);

const ChecklistScreen = ({ navigation }) => {
  const { t } = useTranslation('checklist');
  const { entries, registryIdsByItemId, loadError, refresh, ...edits } = useChecklist();
  const { chooseRegistry, registryChoiceDialog } = useRegistryChoice();
  const [newEntryCategory, setNewEntryCategory] = useState(null);
  const [entryToRename, setEntryToRename] = useState(null);

  const handleToggle = useStableCallback(edits.toggleEntry);
  const handleDelete = useStableCallback(edits.deleteEntry);
  const handleAddToRegistry = useStableCallback(async ({ id, label, category }) => {
    const registryId = await chooseRegistry();
    if (!registryId) return;
    navigation.navigate('ItemEditor', {
      registryId,
      prefill: { name: label, category },
      checklistEntryId: id,
    });
  });
  const handleOpenItem = useStableCallback(({ linkedItemId: itemId }) =>
    openRegistryScreen(navigation, 'ItemDetail', { registryId: registryIdsByItemId.get(itemId), itemId }),
  );

  const header = <ChecklistHeader entries={entries} />;
  if (!entries) {
    return (
      <ScreenLayout header={header}>
        {loadError ? (
          <ErrorView error={loadError} onRetry={refresh} />
        ) : (
          <SkeletonList heights={SKELETON_HEIGHTS} />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={header}>
      <ChecklistList
        entries={entries}
        registryIdsByItemId={registryIdsByItemId}
        onRefresh={refresh}
        onAdd={setNewEntryCategory}
        onToggle={handleToggle}
        onAddToRegistry={handleAddToRegistry}
        onOpenItem={handleOpenItem}
        onRename={setEntryToRename}
        onDelete={handleDelete}
      />
      {newEntryCategory && (
        <EntryLabelDialog
          title={t(`common:categories.${newEntryCategory}`)}
          submitLabel={t('add.submit')}
          onSubmit={(label) => edits.addEntry(newEntryCategory, label)}
          onClose={() => setNewEntryCategory(null)}
        />
      )}
      {entryToRename && (
        <EntryLabelDialog
          title={t('entry.rename')}
          initialText={entryToRename.label}
          submitLabel={t('common:save')}
          onSubmit={(label) => edits.renameEntry(entryToRename, label)}
          onClose={() => setEntryToRename(null)}
        />
      )}
      {registryChoiceDialog}
    </ScreenLayout>
  );
};

export default ChecklistScreen;
