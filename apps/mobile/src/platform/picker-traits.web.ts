export const DURATION_UNITS_PER_SEC = 1;

/** expo-camera cannot record in a browser, which opens the device's own camera instead. */
export const HAS_IN_APP_CAMERA = false;
