/**
 * Names in the app group's UserDefaults. ios/Shared/AppGroup.swift declares
 * the same values for the extensions.
 */
export const WINDOWS_KEY = 'lockWindows';
export const SHIELD_TITLE_KEY = 'shieldTitle';

/** The id under which the system picker saves its token. */
export const SELECTION_ID = 'lockedApps';
