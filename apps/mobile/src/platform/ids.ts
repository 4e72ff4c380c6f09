import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

/** A UUID that sorts by the time it was made. */
export const newId = () => v7({ random: getRandomBytes(16) });
