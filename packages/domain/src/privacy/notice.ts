/** Raise it when the notice's meaning changes: guardians are then asked again. */
export const NOTICE_VERSION = 2;
