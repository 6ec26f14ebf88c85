import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import {
  getShopUrl,
  openItemDetail,
  openItemEditor,
  waitForFieldValue,
  waitForItems,
} from '../../test/support/itemScreens';
import { createOwnedRegistry } from '../../test/support/registryScreens';
import { press, renderApp, typeText } from '../../test/support/renderApp';
import { createClaim } from '../../test/support/serverApi';
import { LIMITS } from '../api/generated/limits';
import { convertToJpeg } from '../utils/photos';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('../utils/photos', () => ({ convertToJpeg: jest.fn(async ({ uri }) => uri) }));

const PHOTO_URI = require.resolve('../../assets/notification-icon.png');

let account;

beforeEach(async () => {
  account = await createOwnedRegistry();
});

afterEach(() => jest.restoreAllMocks());

async function openEditorOfItem(item) {
  await openItemDetail({ ...account, item });
  await press('Edit item');
}

describe('adding an item', () => {
  it('saves every field once on a double tap, and returns', async () => {
    await openItemEditor(account);
    await typeText('Name', `L'écran 2.5" & <b>`);
    await typeText('Price', '1 299,00');
    await typeText('Suggested budget', '0');
    await press('Currency: EUR');
    await typeText('Search currencies', 'swiss');
    await press(/CHF/, 'radio');
    await press('One more');
    await press('Category, Other');
    await press('Nursery', 'radio');
    await typeText('Note for your guests', 'In white');
    await press(/More options/);
    await press(/Must-have/, 'switch');
    await press(/Second-hand welcome/, 'switch');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await waitFor(() => expect(screen.queryByLabelText('Product link')).toBeNull());
    expect(screen.getByText('1 item')).toBeOnTheScreen();
    await waitForItems(account, [
      {
        name: `L'écran 2.5" & <b>`,
        price: 129900,
        suggestedBudget: 0,
        currency: 'CHF',
        quantityWanted: 2,
        category: 'nursery',
        note: 'In white',
        isMustHave: true,
        acceptsSecondHand: true,
      },
    ]);
  });

  it('explains a missing name and an invalid price', async () => {
    await openItemEditor(account);

    await typeText('Price', 'cheap');
    await press('Save');

    expect(await screen.findByText('Give this item a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount such as 24.90.')).toBeOnTheScreen();
  });

  it('asks before discarding fetched details', async () => {
    await openItemEditor(account);
    await typeText('Product link', getShopUrl('night-light'));
    await waitForFieldValue('Name', 'Star night light');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('links a checklist entry to the first item only, with "Save and add another"', async () => {
    const { owner } = account;
    await renderApp({ owner });
    await fireEvent.press(await screen.findByLabelText('Checklist'));
    await press(/^Hospital bag/);
    await press('Actions for Birth plan');
    await press('Add to registry', 'menuitem');
    await waitForFieldValue('Name', 'Birth plan');

    await press('Save and add another');
    await waitForFieldValue('Name', '');
    await typeText('Name', 'Mobile');
    await press('Save');

    await waitForItems(account, [{ name: 'Birth plan', category: 'hospital_bag' }, { name: 'Mobile' }]);
    const { items } = await owner.getRegistry(account.registry);
    const { entries } = await owner.send('GET', '/checklist');
    expect(entries.find(({ label }) => label === 'Birth plan').linkedItemId).toBe(items[0].id);
  });

  it('explains the item limit instead of saving', async () => {
    jest.replaceProperty(LIMITS, 'maxItemsPerRegistry', 1);
    await account.owner.createItem(account.registry);
    await openItemEditor(account);

    await typeText('Name', 'One too many');
    await press('Save');

    await waitFor(() => expect(screen.getAllByText(/holds up to 1,000 items/)).toHaveLength(2));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('One too many');
  });
});

describe('editing an item', () => {
  it('keeps a price typed as 12,34 through a second save, and sends only the edited field', async () => {
    const item = await account.owner.createItem(account.registry);
    await openEditorOfItem(item);
    await typeText('Price', '12,34');
    await press('Save');
    await waitForItems(account, [{ price: 1234 }]);

    await press('Edit item');
    await waitForFieldValue('Price', '12.34');
    await account.owner.send('PATCH', `/items/${item.id}`, { name: 'Renamed elsewhere' });
    await typeText('Note for your guests', 'In blue');
    await press('Save');

    await waitForItems(account, [{ price: 1234, name: 'Renamed elsewhere', note: 'In blue' }]);
  });
});

describe('group gifts', () => {
  it('are suggested for a costly item, with a hint about payment instructions', async () => {
    await openItemEditor(account);
    await typeText('Name', 'Stroller');
    await typeText('Price', '449');

    await press(/Make it a group gift/);
    expect(await screen.findByRole('button', { name: /Tell them how to pay/ })).toBeOnTheScreen();
    await press('Save');

    await waitForItems(account, [{ isGroupGift: true, quantityWanted: 1 }]);
  });

  it('keep the item form while the payment instructions are added', async () => {
    await openItemEditor(account);
    await typeText('Name', 'Stroller');
    await typeText('Price', '449');
    await press(/Make it a group gift/);

    await press(/Tell them how to pay/);
    await screen.findByLabelText('Title');
    await press('Save');

    await waitForFieldValue('Name', 'Stroller');
  });

  it('lock their mode and currency once pledged', async () => {
    const item = await account.owner.createItem(account.registry, { isGroupGift: true, price: 44900 });
    await createClaim(account.registry, item, { amount: 5000 });

    await openEditorOfItem(item);

    expect(await screen.findByRole('switch', { name: /Group gift, Can’t change once/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Currency: EUR' })).toBeDisabled();
  });
});

describe('photos', () => {
  beforeEach(() => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI }] });
  });

  it('uploads a photo from the library', async () => {
    await openItemEditor(account);
    await typeText('Name', 'Quilt');

    await press('Add a photo');
    await press('Choose from my photos');
    await screen.findByRole('button', { name: 'Change the photo' });
    await press('Save');

    await waitForItems(account, [{ photo: { cardUrl: expect.any(String) } }]);
  });

  it('keeps a photo that is still being converted when the item is saved', async () => {
    let finishConversion;
    convertToJpeg.mockReturnValueOnce(
      new Promise((resolve) => {
        finishConversion = resolve;
      }),
    );
    await openItemEditor(account);
    await typeText('Name', 'Quilt');
    await press('Add a photo');
    await press('Choose from my photos');

    await press('Save');
    finishConversion(PHOTO_URI);

    await waitForItems(account, [{ photo: { cardUrl: expect.any(String) } }]);
  });

  it('removes the shop’s photo', async () => {
    const imageUrl = getShopUrl('photos/night-light.png');
    await openEditorOfItem(await account.owner.createItem(account.registry, { imageUrl }));

    await press('Change the photo');
    await press('Remove the photo');
    await screen.findByRole('button', { name: 'Add a photo' });
    await press('Save');

    await waitForItems(account, [{ imageUrl: null, photo: null }]);
  });

  it('offers the system settings when the camera is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openItemEditor(account);

    await press('Add a photo');
    await press('Take a photo');
    await press('Open settings');

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});
