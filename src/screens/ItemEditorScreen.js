import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ItemForm from '../components/items/ItemForm';
import MissingScreen from '../components/MissingScreen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useItem, useRegistry } from '../hooks/useAccount';

const ItemEditorScreen = ({ route }) => {
  const { registryId, itemId, sharedText, prefill, checklistEntryId } = route.params;
  const { t } = useTranslation('items');
  const registry = useRegistry(registryId);
  const item = useItem(registryId, itemId);
  const [addedCount, setAddedCount] = useState(0);
  if (!registry || (itemId && !item)) return <MissingScreen />;

  // "Save and add another" mounts a blank form, to which the route's initial content does not apply.
  const initialContent = addedCount === 0 && { sharedText, prefill, checklistEntryId };
  return (
    <ScreenLayout header={<ScreenHeader isModal title={t(item ? 'editor.editTitle' : 'editor.addTitle')} />}>
      <ItemForm
        key={addedCount}
        registry={registry}
        item={item}
        {...initialContent}
        onAddAnother={() => setAddedCount(addedCount + 1)}
      />
    </ScreenLayout>
  );
};

export default ItemEditorScreen;
