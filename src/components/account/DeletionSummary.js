import { compact, partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../hooks/useAccount';
import { findOtherOwner } from '../../utils/accountDeletion';
import TopicCard from './TopicCard';

/** Says what the deletion does, and when, to this account and to each of its registries. */
const DeletionSummary = () => {
  const { t } = useTranslation('account');
  const user = useAccountState((state) => state.user);
  const registries = useAccountState((state) => state.registries);

  const [sharedRegistries, deletedRegistries] = partition(registries, (registry) =>
    Boolean(findOtherOwner(registry, user.id)),
  );
  const titles = deletedRegistries.map(({ title }) => t('deletion.quotedTitle', { title })).join(', ');

  const describeTransfer = (registry) => {
    const { displayName, email } = findOtherOwner(registry, user.id);
    return t('deletion.registryTransferred', { title: registry.title, name: displayName ?? email });
  };

  return (
    <TopicCard
      icon="delete"
      tone="error"
      title={t('deletion.warning')}
      statements={compact([
        t('deletion.immediately', { email: user.email }),
        titles && t('deletion.registriesDeleted', { count: deletedRegistries.length, titles }),
        ...sharedRegistries.map(describeTransfer),
        t('deletion.purge'),
        user.isPremium && t('deletion.subscription'),
      ])}
    />
  );
};

export default DeletionSummary;
