import './preview.css';

import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { createAppRoot } from '@/bootstrap/create-app-root';

import { previewEditorAdapters } from './adapters/editor';
import { previewLocationAdapter } from './adapters/location';
import { previewMapAdapter } from './adapters/map';
import { previewNetworkAdapter } from './adapters/network';
import { createPreviewStorage } from './adapters/storage';
import { previewSystemAdapter } from './adapters/system';
import { deviceStore } from './device-store';
import { PreviewShell } from './PreviewShell';

const MAX_PHONE_WIDTH = 600;

/** react-native-web reports a font scale of 1, anew after each resize. */
function applyFontScale(): void {
  Dimensions.get('window').fontScale = deviceStore.getState().fontScale;
}
applyFontScale();
Dimensions.addEventListener('change', applyFontScale);

// A wide window gets the shell, which loads this same page in a phone-sized frame.
registerRootComponent(
  window.innerWidth > MAX_PHONE_WIDTH
    ? PreviewShell
    : createAppRoot({
        apiUrl: deviceStore.getState().apiUrl,
        editor: previewEditorAdapters,
        location: previewLocationAdapter,
        map: previewMapAdapter,
        network: previewNetworkAdapter,
        system: previewSystemAdapter,
        storage: createPreviewStorage('storage:'),
        cacheStorage: createPreviewStorage('cache:'),
        secureStorage: createPreviewStorage('secure:'),
      }),
);
