import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useClipboardCopy } from '../../hooks/useClipboardCopy';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import Illustration from '../Illustration';
import { inputOutlineStyle } from '../InputBox';
import SpringPressable from '../SpringPressable';

const QR_CODE_SIZE = 136;

/** The QR code and the copy button stay available offline, since neither sends anything. */
const LinkCard = ({ registry: { title, shareUrl, status } }) => {
  const { t } = useTranslation('share');
  const { shareSheet } = useServices();
  const copyText = useClipboardCopy();
  const sharing = useOnlineAction(() => shareSheet.shareText(t('link.shareText', { title, url: shareUrl })));

  return (
    <Card>
      {shareUrl ? (
        <View accessible role="img" aria-label={t('link.qrCode')} style={styles.tile}>
          <QRCode
            value={shareUrl}
            size={QR_CODE_SIZE}
            color={colors.text}
            backgroundColor={colors.primaryTint}
          />
        </View>
      ) : (
        <View style={styles.tile}>
          <Illustration name="cloud" size={QR_CODE_SIZE} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="title" role="heading" align="center">
          {shareUrl ? t('link.title') : t('link.pendingTitle')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {shareUrl ? t('link.message') : t('link.pendingMessage')}
        </AppText>
      </View>
      {shareUrl && (
        <SpringPressable
          aria-label={t('link.copy')}
          onPress={() => copyText(shareUrl, t('link.copied'))}
          style={[inputOutlineStyle, styles.link]}
        >
          <AppText numberOfLines={1} style={styles.url}>
            {shareUrl.replace(/^https?:\/\//, '')}
          </AppText>
          <Icon source="content-copy" size={20} color={colors.primary} />
        </SpringPressable>
      )}
      <AppButton
        icon="export-variant"
        label={t('link.share')}
        isDisabled={!shareUrl || !sharing.isOnline || status === 'archived'}
        onPress={sharing.run}
      />
      {shareUrl && !sharing.isOnline && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('link.offline')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // The padding is the quiet zone of four modules that scanners need.
  tile: {
    alignSelf: 'center',
    padding: spacing.lg + 2,
    borderRadius: radii.photo,
    backgroundColor: colors.primaryTint,
  },
  texts: { gap: spacing.xs },
  link: { gap: spacing.sm, paddingHorizontal: spacing.md },
  url: { flex: 1 },
});

export default LinkCard;
