import { useTranslation } from 'react-i18next';
import RowGroup from '../RowGroup';
import OwnerRow from './OwnerRow';

const OwnerList = ({ registry, userId }) => {
  const { t } = useTranslation('share', { keyPrefix: 'coOwner' });
  return (
    <RowGroup>
      {registry.owners.map((owner) => (
        <OwnerRow
          key={owner.id}
          owner={owner}
          chips={[
            owner.id === userId && { label: t('you') },
            { tone: 'neutral', label: owner.id === registry.creatorId ? t('creator') : t('member') },
          ]}
        />
      ))}
      {registry.invitedEmail && (
        <OwnerRow
          owner={{ email: registry.invitedEmail }}
          chips={[{ tone: 'warning', icon: 'clock-outline', label: t('invite.pending') }]}
        />
      )}
    </RowGroup>
  );
};

export default OwnerList;
