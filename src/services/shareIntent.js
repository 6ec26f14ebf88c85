import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

// The listener resets each share as soon as it has read it.
const OPTIONS = { resetOnBackground: false };

// On iOS the hook reads the share extension's deep link itself, so React Navigation needs no linking configuration.
const Listener = ({ onShare }) => {
  const { hasShareIntent, shareIntent: content, resetShareIntent } = useShareIntent(OPTIONS);

  const handleContent = useEffectEvent(({ text, meta }) => {
    resetShareIntent();
    if (!text) return;
    // Android browsers send the page title apart from the link.
    onShare(meta?.title && !text.includes(meta.title) ? `${meta.title} ${text}` : text);
  });

  useEffect(() => {
    if (hasShareIntent) handleContent(content);
  }, [hasShareIntent, content]);

  return null;
};

/**
 * Receives what other apps share with Nidelle. While mounted, `Listener` calls `onShare(text)` for the share that
 * launched the app and for each later one. On iOS it can report one share twice.
 */
export const shareIntent = { Listener };
