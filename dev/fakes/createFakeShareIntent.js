import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** `share(text)` acts as another app's share sheet. Before the app renders, it is the share that launches it. */
export function createFakeShareIntent() {
  const store = createStore(() => ({ text: null }));

  const Listener = ({ onShare }) => {
    const text = useStore(store, (state) => state.text);
    useEffect(() => {
      if (text === null) return;
      store.setState({ text: null });
      onShare(text);
    }, [text, onShare]);
    return null;
  };

  return { Listener, share: (text) => store.setState({ text }) };
}
