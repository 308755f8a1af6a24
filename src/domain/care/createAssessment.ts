import { foldText } from '../text/foldText';
import { isCrisisPrefix, isCrisisQuery } from './detectCrisis';
import { findSituation } from './findSituation';
import { matchesPhraseList } from './matchPhrase';
import { createTokens } from './tokens';
import type { CareContent, QueryAssessment } from './types';

/** Bounds the work per keystroke when a long text is pasted. */
const MAX_ASSESSED_LENGTH = 500;

export function createAssessment(query: string, content: CareContent): QueryAssessment {
  const words = foldText(query.slice(0, MAX_ASSESSED_LENGTH))
    .split(' ')
    .filter(word => word !== '' && !content.fillerWords.includes(word));

  if (isCrisisQuery(words, content.crisis)) {
    return {
      isCrisis: true,
      isPossibleCrisisPrefix: true,
      isUnfinishedCrisisPhrase: false,
      situation: null,
      asksForRuling: false,
    };
  }

  const tokens = createTokens(words);
  const asksForRuling = matchesPhraseList(tokens, content.ruling);
  const isPossibleCrisisPrefix = isCrisisPrefix(words, content.crisis);
  return {
    isCrisis: false,
    isPossibleCrisisPrefix,
    isUnfinishedCrisisPhrase:
      isPossibleCrisisPrefix && !isCrisisPrefix(words.slice(-1), content.crisis),
    situation: findSituation(tokens, content, asksForRuling),
    asksForRuling,
  };
}
