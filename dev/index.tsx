import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { nativeServices } from '@/services/nativeServices';

import { PreviewFrame } from './preview/PreviewFrame';

registerRootComponent(createApp(nativeServices, PreviewFrame));
