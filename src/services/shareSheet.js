import { Share } from 'react-native';

export const shareSheet = {
  /** Resolves to false if the user closed the sheet. Android does not report that, and always gives true. */
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },
};
