import Constants from 'expo-constants';

const host = Constants.expoConfig?.hostUri;

/** Where the app's code was loaded from. A store build carries its code, and has none. */
export const servingOrigin = host ? `http://${host}` : undefined;
