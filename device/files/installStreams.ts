// On phones, Expo installs its streams before any module runs.
export {};
