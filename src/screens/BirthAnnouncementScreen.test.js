import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Button } from 'react-native';
import {
  createOwnedRegistry,
  renderRegistryScreen,
  waitForServerRegistry,
} from '../../test/support/registryScreens';
import { press, typeText } from '../../test/support/renderApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ width: 100, height: 100 }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'assets/icon.png' }), release() {} };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

const ANNOUNCEMENT = { birthDate: '2026-01-05', birthMessage: 'Hello, world' };

async function renderAnnouncement(changes = {}, services = {}) {
  const { owner, registry } = await createOwnedRegistry(changes);
  const menuItem = changes.birthDate ? 'Edit the announcement' : 'Announce the birth';
  return { owner, registry, ...(await renderRegistryScreen(owner, { menuItem, services })) };
}

async function choosePhoto() {
  await press('Add a photo');
  await press('Choose from my photos');
  await screen.findByRole('button', { name: 'Change the photo' });
}

describe('Birth announcement', () => {
  it('queues the announcement and its photo offline', async () => {
    const app = await renderAnnouncement();
    await app.setOffline(true);
    await typeText('Baby’s name', 'Sprout');
    await typeText('Message to your guests', 'Hello, world');
    await choosePhoto();

    await press('Announce the birth');
    await screen.findByText(/Your announcement is saved/);
    await app.setOffline(false);

    await waitForServerRegistry(app, {
      birthDate: expect.any(String),
      birthMessage: 'Hello, world',
      birthPhotoId: expect.any(String),
      babyName: 'Sprout',
      showBabyName: false,
    });
  });

  it('can be saved again after its photo could not be stored', async () => {
    const app = await renderAnnouncement();
    jest.spyOn(app.services.fileStore, 'saveFile').mockRejectedValueOnce(new Error('disk is full'));
    await choosePhoto();
    await press('Announce the birth');
    await screen.findByText(/We couldn’t save this photo/);

    await press('Announce the birth');

    await waitForServerRegistry(app, { birthPhotoId: expect.any(String) });
  });

  it('previews the name only when guests will see it', async () => {
    await renderAnnouncement({ babyName: 'Sprout' });
    await screen.findByText('Baby is here!');

    await press('Show the name to guests', 'switch');

    expect(await screen.findByText('Welcome, Sprout!')).toBeOnTheScreen();
  });

  it('refuses a date in the future', async () => {
    const Picker = ({ onSelect }) => (
      <Button title="Next week" onPress={() => onSelect(addDays(new Date(), 7))} />
    );
    await renderAnnouncement({}, { datePicker: { Picker } });

    await press(/^Date of birth/);
    await press(/next week/i);
    await press('Announce the birth');

    expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  it('offers the reveal to an owner who kept the surprise', async () => {
    const app = await renderAnnouncement({ hideClaims: true });

    await press('Announce the birth');
    await press('Reveal my gifts');

    expect(await screen.findByRole('heading', { name: 'Gifts and thank-yous' })).toBeOnTheScreen();
    await waitForServerRegistry(app, { hideClaims: false, birthDate: expect.any(String) });
  });

  it('saves an edit without overwriting a field that changed meanwhile', async () => {
    const app = await renderAnnouncement(ANNOUNCEMENT);
    await typeText('Baby’s name', 'Sprout');
    await app.owner.send('PATCH', `/registries/${app.registry.id}`, { birthMessage: 'From the co-owner' });

    await press('Save');

    await waitForServerRegistry(app, {
      ...ANNOUNCEMENT,
      babyName: 'Sprout',
      birthMessage: 'From the co-owner',
    });
  });

  it('queues the withdrawal offline', async () => {
    const app = await renderAnnouncement(ANNOUNCEMENT);
    await app.setOffline(true);

    await press('Withdraw the announcement');
    await press('Withdraw');
    await screen.findByText('Announcement withdrawn.');
    await app.setOffline(false);

    await waitForServerRegistry(app, { birthDate: null, birthMessage: null });
  });
});
