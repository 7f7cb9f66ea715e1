import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/**
 * Follows `text` once typing pauses. It is undefined while blank, so that an unsearched list has
 * one cache key.
 */
export const useDebouncedSearch = text => {
  const [search, setSearch] = useState();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return search;
};

/** Holds a search field's text, and the `search` that follows it. */
export const useSearch = () => {
  const [text, setText] = useState('');
  return {
    search: useDebouncedSearch(text),
    searchFieldProps: { value: text, onChangeText: setText },
  };
};
