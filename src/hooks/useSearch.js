import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Holds a search box's state. `query` is the trimmed and debounced `text`. */
export const useSearch = () => {
  const [isActive, setIsActive] = useState(false);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const openSearch = () => setIsActive(true);
  const closeSearch = () => {
    setIsActive(false);
    setText('');
    setQuery('');
  };
  return {isActive, text, query, setText, openSearch, closeSearch};
};
