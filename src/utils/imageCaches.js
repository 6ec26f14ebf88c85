import { Image } from 'expo-image';

/** Removes an account's photos from the phone. Never rejects, since the session has already ended. */
export const clearImageCaches = () => Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
