import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PreviewRoot } from './preview/preview-root';

registerRootComponent(PreviewRoot);
