import type { Dua, DuaCategory } from '@/domain/duas/types';

export function listDuas(): Dua[] {
  return require('./generated/duas.json');
}

export function listDuasInCategory(category: DuaCategory): Dua[] {
  return listDuas().filter(dua => dua.category === category);
}

export function findDua(duaId: string): Dua | undefined {
  return listDuas().find(dua => dua.id === duaId);
}

/** For IDs that the content build has checked. */
export function getDua(duaId: string): Dua {
  const dua = findDua(duaId);
  if (!dua) throw new RangeError(`duaId "${duaId}" does not exist`);
  return dua;
}
