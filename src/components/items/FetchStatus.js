import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Notice from '../Notice';

const StatusLine = ({ icon, color = 'secondaryText', message }) => (
  <View aria-live="polite" style={styles.line}>
    <Icon source={icon} size={18} color={colors[color]} />
    <AppText variant="caption" color={color} style={styles.message}>
      {message}
    </AppText>
  </View>
);

/** `productFetch` is the result of `useProductFetch`. */
const FetchStatus = ({ hasLink, productFetch: { status, isOnline, skippedValues, applySkippedValues } }) => {
  const { t } = useTranslation('items');
  if (status === 'fetching') return <StatusLine icon="timer-sand" message={t('link.fetching')} />;
  if (skippedValues) {
    return (
      <Notice
        tone="success"
        message={t('link.foundAndKept')}
        action={{ label: t('link.useFound'), onPress: applySkippedValues }}
      />
    );
  }
  if (status === 'found') return <StatusLine icon="check-circle" color="success" message={t('link.found')} />;
  if (!isOnline) return <StatusLine icon="cloud-off-outline" color="warning" message={t('link.offline')} />;
  if (status === 'unreadable') return <Notice tone="warning" message={t('link.unreadable')} />;
  return <StatusLine icon="auto-fix" message={t(hasLink ? 'link.fetchHint' : 'link.hint')} />;
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});

export default FetchStatus;
