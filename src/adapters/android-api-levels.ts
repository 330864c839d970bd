export const ANDROID_11_API_LEVEL = 30;
