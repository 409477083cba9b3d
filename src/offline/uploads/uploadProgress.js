import {useEffect, useState} from 'react';
import {createEmitter} from '@utils/createEmitter';

/** Emits `{id, fraction}`. Progress changes too often to go through the store. */
export const progressEvents = createEmitter();

/** Returns the uploaded fraction, 0 to 1, of the pending upload `id`. */
export const useUploadProgress = id => {
  const [fraction, setFraction] = useState(0);
  useEffect(
    () =>
      progressEvents.subscribe(event => {
        if (event.id === id) {
          setFraction(event.fraction);
        }
      }),
    [id],
  );
  return fraction;
};
