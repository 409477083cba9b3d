import {useState} from 'react';
import {useDebouncedValue} from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

/** Holds a search box's state. `query` is the trimmed and debounced `text`. */
export const useSearch = () => {
  const [isActive, setIsActive] = useState(false);
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const query = text === '' ? '' : debouncedText;

  const openSearch = () => setIsActive(true);
  const closeSearch = () => {
    setIsActive(false);
    setText('');
  };
  return {isActive, text, query, setText, openSearch, closeSearch};
};
