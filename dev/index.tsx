import '@expo/metro-runtime';

import { startApp } from '@/src/components/root/startApp';

import { connectKeyboardToPads } from './keyboardPads';
import { createBrowserServices } from './services/browserServices';

const app = startApp(createBrowserServices());
connectKeyboardToPads(app.transport);
