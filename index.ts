import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { nativeServices } from '@/services/nativeServices';

registerRootComponent(createApp(nativeServices));
