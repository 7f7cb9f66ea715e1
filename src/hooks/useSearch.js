import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/**
 * Holds a search field's text. `search` follows it once typing pauses, and is undefined while
 * blank, so that an unsearched list has one cache key.
 */
export const useSearch = () => {
  const [text, setText] = useState('');
  const [search, setSearch] = useState();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { search, searchFieldProps: { value: text, onChangeText: setText } };
};
