import { foldText } from '../../text/foldText';
import { createKeyboardKey, hasArabicLetters } from '../arabic/arabicKeys';
import { listQueryKeys } from '../transliteration/listQueryKeys';
import { coarsenPhoneticKey } from '../transliteration/phoneticKey';

const ARTICLES = /^((der|die|das|the|[aeu](l|[tdrzsn]|[tds]h|sch))\p{M}*[ -]+)+/u;

function removeArticle(name: string): string {
  return name.toLowerCase().normalize('NFD').replace(ARTICLES, '').normalize('NFC');
}

/** Returns the letters of `name` with its article, then without it. */
export function listSpellingKeys(name: string): string[] {
  if (hasArabicLetters(name)) {
    const key = createKeyboardKey(name);
    return [key, key.replace(/^ال/, '')];
  }
  return [name, removeArticle(name)].map(text => foldText(text).replaceAll(' ', ''));
}

/** Returns the sounds of `name` with and without its article, and without a final h after a. */
export function listSoundKeys(name: string): string[] {
  if (hasArabicLetters(name)) return [];

  const keys = [...new Set([name.toLowerCase(), removeArticle(name)])].flatMap(listQueryKeys);
  return [...new Set(keys.map(key => coarsenPhoneticKey(key).replace(/ah$/, 'a')))];
}
