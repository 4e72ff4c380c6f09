/** A phone's picker gives a video's length in milliseconds. */
export const DURATION_UNITS_PER_SEC: number = 1000;

export const HAS_IN_APP_CAMERA: boolean = true;
