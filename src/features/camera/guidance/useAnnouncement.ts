import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../../state/StoresContext';

/** Announces `text` when it appears or changes on a focused screen. */
export function useAnnouncement(text: string | null): void {
  const { feedback } = useStores();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && text !== null) feedback.announce(text);
  }, [feedback, isFocused, text]);
}
