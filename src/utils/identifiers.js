import uuid from 'react-native-uuid';

/** Returns a UUID for a new record. It is not suitable for secrets. */
export const generateId = () => uuid.v4();
