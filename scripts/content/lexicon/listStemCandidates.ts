import {
  type Paradigm,
  PARADIGMS,
  PERSON_MARKER,
  SENTENCE_PREFIXES,
  type StemClass,
} from './affixes';

export interface StemCandidate {
  stem: string;
  stemClass: StemClass;
}

function stripPrefixes(forms: string[], prefixes: readonly string[]): string[] {
  return forms.flatMap(form =>
    prefixes.filter(prefix => form.startsWith(prefix)).map(prefix => form.slice(prefix.length)),
  );
}

function stripSuffixes(forms: string[], suffixes: readonly string[]): string[] {
  return forms.flatMap(form =>
    suffixes
      .filter(suffix => form.endsWith(suffix))
      .map(suffix => form.slice(0, form.length - suffix.length)),
  );
}

function listParadigmStems(forms: string[], paradigm: Paradigm): string[] {
  const withoutPrefix = stripPrefixes(forms, paradigm.prefixes);
  const withoutSuffix = stripSuffixes(withoutPrefix, paradigm.suffixes);
  const stems = stripSuffixes(withoutSuffix, paradigm.endings).filter(stem => stem !== '');
  if (!paradigm.hasPersonMarker) return stems;
  return stems
    .filter(stem => PERSON_MARKER.test(stem))
    .map(stem => stem.replace(PERSON_MARKER, 'y'));
}

/** Lists every stem that the affix tables allow for `romanizedWord`, the longest first. */
export function listStemCandidates(romanizedWord: string): StemCandidate[] {
  const forms = stripPrefixes([romanizedWord], SENTENCE_PREFIXES);
  const candidates = PARADIGMS.flatMap(paradigm =>
    listParadigmStems(forms, paradigm).map(stem => ({ stem, stemClass: paradigm.stemClass })),
  );
  return candidates.sort((first, second) => second.stem.length - first.stem.length);
}
