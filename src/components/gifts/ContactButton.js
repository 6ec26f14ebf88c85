import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useClipboardCopy } from '../../hooks/useClipboardCopy';
import AppText from '../AppText';
import SpringPressable from '../SpringPressable';

const ContactButton = ({ contact }) => {
  const { t } = useTranslation('gifts');
  const copyText = useClipboardCopy();
  return (
    <SpringPressable
      aria-label={t('guest.copyContact', { contact })}
      onPress={() => copyText(contact, t('guest.contactCopied'))}
      style={styles.button}
    >
      <Icon source="card-account-mail-outline" size={18} color={colors.secondaryText} />
      <AppText variant="caption" style={styles.text}>
        {contact}
      </AppText>
      <Icon source="content-copy" size={18} color={colors.primary} />
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  text: { flex: 1 },
});

export default ContactButton;
