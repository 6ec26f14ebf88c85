import { compact, isEqual, uniq } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import ContactButton from './ContactButton';
import GiftRow from './GiftRow';
import GuestMenu from './GuestMenu';
import ThankYouActions from './ThankYouActions';

const listClaimValues = (guest, field) => uniq(compact(guest.gifts.map(({ claim }) => claim[field])));

const GuestCard = ({ registryId, guest, sameBrowserNames }) => {
  const { t } = useTranslation('gifts');
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={guest.giverName} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {guest.giverName}
          </AppText>
          {listClaimValues(guest, 'message').map((text) => (
            <AppText key={text} variant="caption" color="secondaryText">
              {t('quote', { text })}
            </AppText>
          ))}
        </View>
        <GuestMenu registryId={registryId} guest={guest} sameBrowserNames={sameBrowserNames} />
      </View>
      {guest.gifts.map((gift) => (
        <GiftRow key={gift.claim.id} gift={gift} isGuestThanked={guest.isThanked} />
      ))}
      {listClaimValues(guest, 'contact').map((contact) => (
        <ContactButton key={contact} contact={contact} />
      ))}
      <ThankYouActions registryId={registryId} guest={guest} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  texts: { flex: 1, alignSelf: 'center', gap: 2, marginLeft: spacing.md },
});

// Compared by value, because any change to the registry regroups every guest.
export default memo(GuestCard, isEqual);
