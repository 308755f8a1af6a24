import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import type { ClockService } from './ClockService';

export const nativeClockService: ClockService = {
  getNow: () => new Date(),

  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timer = setTimeout(emitTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    function emitTick(): void {
      scheduleTick();
      listener();
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', status => {
      clearTimeout(timer);
      if (status === 'active') emitTick();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
