import '@expo/metro-runtime';

import { startApp } from '@/src/components/root/startApp';

import { labelBrowserDialogs } from './browserDialogs';
import { connectKeyboardToPads } from './keyboardPads';
import { createBrowserServices } from './services/browserServices';

const app = startApp(createBrowserServices());
connectKeyboardToPads(app.transport);
labelBrowserDialogs();
