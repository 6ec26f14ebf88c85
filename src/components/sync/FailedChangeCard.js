import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccountState, useRegistry } from '../../hooks/useAccount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isPhotoFailure } from '../../store/queue';
import { getChangeTitle, getDependantTitles, getTypedTexts } from '../../utils/failedChanges';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

const MAX_DEPENDANT_LINES = 3;

const UNUSABLE_PHOTO_CODES = ['invalid_image', 'invalid_request'];

const ICONS_BY_TYPE = {
  createRegistry: 'gift-outline',
  createItem: 'plus',
  createChecklistEntry: 'plus',
  deleteRegistry: 'trash-can-outline',
  deleteItem: 'trash-can-outline',
  deleteChecklistEntry: 'trash-can-outline',
  reorderItems: 'sort',
  uploadPhoto: 'image-outline',
  recordGift: 'gift-outline',
  updateClaim: 'heart-outline',
};

/** Returns a key of `reasons`, or null if the error's general message explains enough. */
function getReasonKey(failure, registry, user) {
  if (failure.error.code === 'registry_limit_reached') {
    // The limit is the creator's, so a co-owner's own plan makes no difference.
    if (registry && registry.creatorId !== user.id) return 'creatorLimit';
    return user.isPremium ? 'limitLifted' : 'registryLimit';
  }
  return isPhotoFailure(failure) && UNUSABLE_PHOTO_CODES.includes(failure.error.code)
    ? 'photoUnavailable'
    : null;
}

const DetailBox = ({ label, children }) => (
  <View style={styles.detailBox}>
    <AppText variant="small" color="secondaryText">
      {label}
    </AppText>
    {children}
  </View>
);

const FailedChangeCard = ({ failure, onRetry, onDiscard, onUpgrade }) => {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const user = useAccountState((state) => state.user);
  const registry = useRegistry(failure.targetId);

  const title = getChangeTitle(t, failure);
  const reasonKey = getReasonKey(failure, registry, user);
  const dependantTitles = getDependantTitles(t, failure);
  const hiddenDependantCount = dependantTitles.length - MAX_DEPENDANT_LINES;
  const getButtonLabels = (label) => ({
    label,
    'aria-label': t('issues.actionLabel', { action: label, title }),
  });

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon={ICONS_BY_TYPE[failure.type] ?? 'pencil-outline'} tone="warning" />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">
            {reasonKey ? t(`reasons.${reasonKey}`) : getErrorMessage(failure.error)}
          </AppText>
        </View>
      </View>

      {getTypedTexts(failure).map(({ name, text }) => (
        <DetailBox key={name} label={t(`fields.${name}`)}>
          <AppText selectable>{text}</AppText>
        </DetailBox>
      ))}
      {dependantTitles.length > 0 && (
        <DetailBox label={t('issues.dependants')}>
          {dependantTitles.slice(0, MAX_DEPENDANT_LINES).map((dependantTitle) => (
            <AppText key={dependantTitle} numberOfLines={2}>
              {dependantTitle}
            </AppText>
          ))}
          {hiddenDependantCount > 0 && (
            <AppText color="secondaryText">
              {t('issues.moreDependants', { count: hiddenDependantCount })}
            </AppText>
          )}
        </DetailBox>
      )}

      {reasonKey === 'registryLimit' && (
        <AppButton isCompact label={t('issues.upgrade')} onPress={onUpgrade} />
      )}
      <View style={styles.actions}>
        <AppButton
          isCompact
          variant="destructiveText"
          {...getButtonLabels(t(isPhotoFailure(failure) ? 'issues.discardPhoto' : 'issues.discard'))}
          onPress={onDiscard}
          style={styles.action}
        />
        <AppButton
          isCompact
          variant="tonal"
          {...getButtonLabels(t('common:retry'))}
          onPress={onRetry}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  detailBox: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});

export default FailedChangeCard;
