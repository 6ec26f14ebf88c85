import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../hooks/useAccount';
import { findOtherOwner } from '../../utils/accountDeletion';
import TopicCard from './TopicCard';

/** Says what the deletion does, and when, to this account and to each of its registries. */
const DeletionSummary = () => {
  const { t } = useTranslation('account');
  const user = useAccountState((state) => state.user);
  const registries = useAccountState((state) => state.registries);

  const describeRegistry = (registry) => {
    const otherOwner = findOtherOwner(registry, user.id);
    if (!otherOwner) return t('deletion.registryDeleted', { title: registry.title });
    const name = otherOwner.displayName ?? otherOwner.email;
    return t('deletion.registryTransferred', { title: registry.title, name });
  };

  return (
    <TopicCard
      icon="delete"
      tone="error"
      title={t('deletion.warning')}
      statements={compact([
        t('deletion.immediately', { email: user.email }),
        ...registries.map(describeRegistry),
        t('deletion.purge'),
        user.isPremium && t('deletion.subscription'),
      ])}
    />
  );
};

export default DeletionSummary;
