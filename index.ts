import { registerRootComponent } from 'expo';

import { createContentApi } from '@/api/createContentApi';
import { createApp } from '@/createApp';
import { readAppConfig } from '@/services/appConfig';
import { registerBackgroundRefresh } from '@/services/backgroundRefresh/registerBackgroundRefresh';
import { nativeBillingService } from '@/services/billing/nativeBillingService';
import { deviceServices } from '@/services/deviceServices';
import { createNativeNotificationService } from '@/services/notifications/nativeNotificationService';
import type { Services } from '@/services/Services';
import { scheduleReminders } from '@/shell/scheduleReminders';
import { createStores } from '@/store/createStores';

const nativeServices: Services = {
  ...deviceServices,
  api: createContentApi(readAppConfig().apiUrl),
  billing: nativeBillingService,
  notifications: createNativeNotificationService(),
};

void registerBackgroundRefresh(async () =>
  scheduleReminders(nativeServices, await createStores(nativeServices)),
);
registerRootComponent(createApp(nativeServices));
