import { fireEvent, screen } from '@testing-library/react-native';

/** A tab's role differs between iOS and Android, so it is found by its label. The tab bar comes last. */
export const openTab = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

/** Resolves once the account has loaded, and leaves the Account tab open. */
export async function openAccountTab() {
  await openTab('Checklist');
  await screen.findByRole('button', { name: /^Nursery/ });
  await openTab('Account');
}
