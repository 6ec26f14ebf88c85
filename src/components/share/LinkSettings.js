import * as WebBrowser from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';
import { useConfirmedOnlineAction } from '../../hooks/useConfirmedOnlineAction';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import RowGroup from '../RowGroup';
import SettingsRow from '../SettingsRow';
import SwitchRow from '../SwitchRow';

/** The SettingsRow props that disable an action on the link and give the reason, or null if it is available. */
function getUnavailableProps({ registry, isOnline, t }) {
  if (registry.shareUrl && isOnline) return null;
  const description = registry.shareUrl ? t('needsConnection') : t('link.pendingReason');
  return { description, disabled: true, tone: 'neutral', hasChevron: false };
}

const LinkSettings = ({ registry }) => {
  const { t } = useTranslation('share');
  const { flushQueue, regenerateLink, updateRegistry } = useAccountActions();
  const isOnline = useAccountState((state) => state.isOnline);
  const requestConfirmation = useConfirmation();
  const unavailableProps = getUnavailableProps({ registry, isOnline, t });

  const confirmSpoiler = () =>
    requestConfirmation({
      title: t('preview.warningTitle'),
      message: t('preview.warningMessage'),
      confirmLabel: t('preview.confirm'),
      cancelLabel: t('common:reveal.cancel'),
    });

  const preview = useOnlineAction(async () => {
    if (registry.hideClaims && !(await confirmSpoiler())) return;
    // The page must show a switch that was changed a moment ago.
    await flushQueue();
    await WebBrowser.openBrowserAsync(`${registry.shareUrl}?preview=1`);
  });

  const regeneration = useConfirmedOnlineAction({
    question: {
      title: t('regenerate.title', { title: registry.title }),
      message: t('regenerate.message'),
      confirmLabel: t('regenerate.confirm'),
    },
    action: () => regenerateLink(registry.id),
    successMessage: t('regenerate.done'),
  });

  return (
    <RowGroup>
      <SwitchRow
        icon="badge-account"
        title={t('showGiverNames')}
        isOn={registry.showGiverNames}
        onChange={(showGiverNames) => updateRegistry(registry.id, { showGiverNames })}
      />
      {/* The name itself is left out, because guests look at this screen to scan the QR code. */}
      <SwitchRow
        icon="baby-face-outline"
        tone="accent"
        title={t('showBabyName')}
        description={registry.babyName ? undefined : t('noBabyName')}
        isOn={registry.showBabyName}
        onChange={(showBabyName) => updateRegistry(registry.id, { showBabyName })}
      />
      <SettingsRow
        icon="eye"
        tone="success"
        title={t('preview.action')}
        onPress={preview.run}
        {...unavailableProps}
      />
      <SettingsRow
        icon="autorenew"
        tone="warning"
        title={t('regenerate.action')}
        onPress={regeneration.run}
        {...unavailableProps}
      />
    </RowGroup>
  );
};

export default LinkSettings;
