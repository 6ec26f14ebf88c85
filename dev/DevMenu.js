import axios from 'axios';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AppButton from '../src/components/AppButton';
import AppDialog from '../src/components/AppDialog';
import AppIconButton from '../src/components/AppIconButton';
import ChoiceChips from '../src/components/ChoiceChips';
import FieldFrame from '../src/components/FieldFrame';
import SwitchRow from '../src/components/SwitchRow';
import { useServices } from '../src/context/ServicesContext';
import { useSessionActions } from '../src/hooks/useSession';

const TEST_LOGINS = [
  { label: 'New user', email: 'new@nidelle.example' },
  { label: 'Free user', email: 'free@nidelle.example' },
  { label: 'Paid user', email: 'paid@nidelle.example' },
];

const CHOICE_SETTINGS = [
  { name: 'purchaseOutcome', label: 'Next purchase', values: ['succeed', 'fail', 'cancel', 'notOnSale'] },
  { name: 'pushPermission', label: 'Push permission', values: ['undetermined', 'granted', 'denied'] },
];

const DevMenu = ({ apiUrl, settings }) => {
  const services = useServices();
  const values = useStore(settings);
  const { openSession } = useSessionActions();
  const [isOpen, setIsOpen] = useState(false);

  // End-to-end tests drive the same controls without opening the menu.
  useEffect(() => {
    globalThis.devControls = { openSession, services, settings };
  }, [openSession, services, settings]);

  const handleSignIn = async (email) => {
    const response = await axios.post(`${apiUrl}/dev/sessions`, { email });
    setIsOpen(false);
    await openSession(response.data);
  };

  if (globalThis.testApiUrl) return null;
  if (!isOpen) {
    return (
      <AppIconButton
        icon="wrench"
        label="Dev menu"
        color="secondaryText"
        background="translucentSurface"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
    );
  }

  return (
    <AppDialog title="Dev menu" onDismiss={() => setIsOpen(false)}>
      {TEST_LOGINS.map(({ label, email }) => (
        <AppButton key={email} variant="tonal" isCompact label={label} onPress={() => handleSignIn(email)} />
      ))}
      <SwitchRow
        title="Force offline"
        isOn={values.isForcedOffline}
        onChange={(isForcedOffline) => settings.setState({ isForcedOffline })}
      />
      {CHOICE_SETTINGS.map((setting) => (
        <FieldFrame key={setting.name} label={setting.label}>
          <ChoiceChips
            label={setting.label}
            options={setting.values.map((value) => ({ value, label: value }))}
            value={values[setting.name]}
            onChange={(value) => settings.setState({ [setting.name]: value })}
          />
        </FieldFrame>
      ))}
      <AppButton variant="text" label="Close" onPress={() => setIsOpen(false)} />
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute', left: -12, bottom: 160 },
});

export default DevMenu;
