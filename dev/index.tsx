import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { devServices, IS_BROWSER } from './devServices';
import { PhoneFrame } from './panel/PhoneFrame';
import { PreviewFrame } from './preview/PreviewFrame';
import { setUpBrowser } from './preview/setUpBrowser';

if (IS_BROWSER) setUpBrowser();

registerRootComponent(createApp(devServices, IS_BROWSER ? PreviewFrame : PhoneFrame));
