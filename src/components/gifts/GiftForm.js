import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiftForm } from '../../hooks/useGiftForm';
import { useStableCallback } from '../../hooks/useStableCallback';
import AppButton from '../AppButton';
import AppIconButton from '../AppIconButton';
import Card from '../Card';
import EmptyView from '../EmptyView';
import FormContent from '../FormContent';
import ScrollContent from '../ScrollContent';
import GiftFields from './GiftFields';
import ItemPicker from './ItemPicker';
import ItemSummary from './ItemSummary';

/** Starts with the choice of an item, unless `initialItemId` is given. The registry must have claim data. */
const GiftForm = ({ registry, initialItemId }) => {
  const { t } = useTranslation('gifts');
  const [itemId, setItemId] = useState(initialItemId);
  const item = registry.items.find(({ id }) => id === itemId);
  const { control, isRecordable, handleSave, focusAmount, resetItemValues } = useGiftForm(item);

  const handleSelectItem = useStableCallback((id) => {
    resetItemValues();
    setItemId(id);
  });
  const changeItemProps = { label: t('record.changeItem'), onPress: () => setItemId(undefined) };

  if (!item) return <ItemPicker registry={registry} onSelect={handleSelectItem} />;
  if (!isRecordable) {
    return (
      <ScrollContent>
        <EmptyView
          illustration="gift"
          title={t('record.alreadyGiven.title')}
          message={t('record.alreadyGiven.message', { name: item.name })}
          action={changeItemProps}
        />
      </ScrollContent>
    );
  }
  return (
    <FormContent footer={<AppButton label={t('common:save')} onPress={handleSave} />}>
      <Card>
        <ItemSummary item={item}>
          <AppIconButton
            icon="swap-horizontal"
            color="primary"
            background="primaryTint"
            {...changeItemProps}
          />
        </ItemSummary>
      </Card>
      <GiftFields control={control} item={item} onFocusAmount={focusAmount} onSubmit={handleSave} />
    </FormContent>
  );
};

export default GiftForm;
