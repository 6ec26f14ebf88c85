import { act, render } from '@testing-library/react-native';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import { shareIntent } from './shareIntent';

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'nidelle' } }));
jest.mock('expo-linking', () => ({
  useLinkingURL: () =>
    require('react-native').Platform.select({ ios: 'nidelle://dataUrl=nidelleShareKey?nonce=1#weburl' }),
}));
jest.mock('expo-modules-core', () => {
  const modulesCore = jest.requireActual('expo-modules-core');
  const nativeModule = {
    addListener: jest.fn(() => ({ remove() {} })),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  };
  return {
    ...modulesCore,
    requireOptionalNativeModule: (name) =>
      name === 'ExpoShareIntentModule' ? nativeModule : modulesCore.requireOptionalNativeModule(name),
  };
});

// The `value` of each native module's onChange event, and the text expected from it.
const { value, expectedText } = Platform.select({
  ios: {
    value: JSON.stringify({ weburls: [{ url: 'https://shop.example/p', meta: '{}' }], type: 'weburl' }),
    expectedText: 'https://shop.example/p',
  },
  android: {
    value: { text: 'https://shop.example/p', type: 'text', meta: { title: 'Oak cot' } },
    expectedText: 'Oak cot https://shop.example/p',
  },
});

describe('shareIntent', () => {
  it('reports the share that launched the app once, and clears it', async () => {
    const handleShare = jest.fn();
    await render(<shareIntent.Listener onShare={handleShare} />);
    expect(ShareIntentModule.getShareIntent).toHaveBeenCalled();
    const [, emitChange] = ShareIntentModule.addListener.mock.calls.find(([name]) => name === 'onChange');

    await act(() => emitChange({ value }));

    expect(handleShare.mock.calls).toEqual([[expectedText]]);
    expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('nidelleShareKey');
  });
});
