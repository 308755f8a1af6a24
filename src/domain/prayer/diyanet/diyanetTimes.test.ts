import { convertToEpochDay } from '../epochDay';
import { TIME_NAMES } from '../types';
import { calculateDiyanetTimes } from './diyanetTimes';

it.each([45, 45.83, 47.5, 48.55, 48.56, 48.57, 48.6, 50, 52.52, 55.05, 56])(
  'changes no time by more than 8 minutes from one day to the next at %d° N',
  lat => {
    const firstDay = convertToEpochDay('2027-01-01');

    const days = Array.from({ length: 731 }, (_, dayIndex) =>
      calculateDiyanetTimes({ lat, lng: 9 }, firstDay + dayIndex, 'shafi'),
    );

    const dailyChanges = days
      .slice(1)
      .flatMap((day, index) => TIME_NAMES.map(name => Math.abs(day[name] - days[index][name])));
    expect(Math.max(...dailyChanges)).toBeLessThanOrEqual(8);
  },
);
