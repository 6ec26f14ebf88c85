import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppIconButton from '../components/AppIconButton';
import ErrorView from '../components/ErrorView';
import ItemClaimsCard from '../components/items/ItemClaimsCard';
import ItemSummaryCard from '../components/items/ItemSummaryCard';
import MissingScreen from '../components/MissingScreen';
import OverflowMenu from '../components/OverflowMenu';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';
import SkeletonList from '../components/SkeletonList';
import { useConfirmation } from '../context/ConfirmationContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccountActions, useAccountState, useItem } from '../hooks/useAccount';
import { useLiveRegistry } from '../hooks/useLiveRegistry';
import { useRefreshControl } from '../hooks/useRefreshControl';

const SKELETON_HEIGHTS = [440, 140];

function getDeletionMessageKey(item) {
  if (!item.claims) return 'deletion.maybeGiven';
  return item.claims.length > 0 ? 'deletion.given' : 'deletion.message';
}

const ItemDetailScreen = ({ navigation, route }) => {
  const { registryId, itemId } = route.params;
  const { t } = useTranslation('items');
  const { deleteItem, refresh, refreshRegistry, reorderItems } = useAccountActions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const refreshControl = useRefreshControl(() => refreshRegistry(registryId));
  const hasLoaded = useAccountState((state) => state.hasLoaded);
  const loadError = useAccountState((state) => state.loadError);
  const registry = useLiveRegistry(registryId);
  // Stays on screen during the closing transition.
  const [deletedItem, setDeletedItem] = useState(null);
  const item = useItem(registryId, itemId) ?? deletedItem;

  if (!hasLoaded) {
    return (
      <ScreenLayout header={<ScreenHeader />}>
        {loadError ? (
          <ErrorView error={loadError} onRetry={refresh} />
        ) : (
          <SkeletonList heights={SKELETON_HEIGHTS} />
        )}
      </ScreenLayout>
    );
  }
  if (!registry || !item) return <MissingScreen />;

  const itemIds = registry.items.map(({ id }) => id);
  const handleMoveToTop = () => {
    reorderItems(registryId, union([itemId], itemIds));
    showSnackbar(t('detail.movedToTop'));
  };

  const handleDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name: item.name }),
      message: t(getDeletionMessageKey(item)),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedItem(item);
    deleteItem(registryId, itemId);
    showSnackbar(t('deletion.done'));
    navigation.goBack();
  };

  const header = (
    <ScreenHeader>
      <AppIconButton
        icon="pencil"
        label={t('editor.editTitle')}
        onPress={() => navigation.navigate('ItemEditor', { registryId, itemId })}
      />
      <OverflowMenu
        actions={[
          itemIds[0] !== itemId && {
            label: t('detail.moveToTop'),
            icon: 'arrow-collapse-up',
            onPress: handleMoveToTop,
          },
          {
            label: t('deletion.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header}>
      <ScrollContent refreshControl={refreshControl}>
        <ItemSummaryCard item={item} />
        <ItemClaimsCard registry={registry} item={item} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default ItemDetailScreen;
