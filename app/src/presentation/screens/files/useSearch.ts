import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';

const DEBOUNCE_MS = 250;

export interface Search {
  /** The content of the field; null while the field is closed. */
  text: string | null;
  /** What to search for. It follows `text` after a pause in typing. */
  term: string | undefined;
  setText(text: string | null): void;
}

export function useSearch(): Search {
  const [text, setText] = useState<string | null>(null);
  const [debouncedText, setDebouncedText] = useState('');
  const trimmedText = text?.trim() ?? '';
  const closeField = useCallback(() => setText(null), []);
  useBackHandler(useIsFocused() && text !== null, closeField);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(trimmedText), trimmedText ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  return { text, term: debouncedText || undefined, setText };
}
