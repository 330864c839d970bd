// expo-router imports these components for its toolbars, which the app does not use. They take a second to load.
export {};
