import Constants from 'expo-constants';

export const appName = Constants.expoConfig?.name ?? '';
export const appVersion = Constants.expoConfig?.version ?? '';
