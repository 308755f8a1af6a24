import { maskExceptions, matchesPhrase, matchesPhraseList, matchesTerm } from './matchPhrase';
import type { CareContent, LifeSituation, SituationRule } from './types';

/** Below every phrase, which scores 1 per term. */
const KEYWORD_SCORE = 0.5;

/** Separates "ich bin krank" and "Dua bei Krankheit" from "Krankheit in den Herzen". */
function isKeywordContext(tokens: string[], content: CareContent): boolean {
  const { personalWords, neutralWords } = content.situationContext;
  if (tokens.some(token => matchesTerm(token, personalWords))) return true;

  const keywords = content.situationRules.flatMap(rule => rule.keywords);
  const wordTokens = tokens.slice(1, -1);
  return wordTokens.every(
    token => matchesTerm(token, neutralWords) || matchesTerm(token, keywords),
  );
}

function scoreRule(tokens: string[], rule: SituationRule, includesKeywords: boolean): number {
  const hasKeyword = includesKeywords && tokens.some(token => matchesTerm(token, rule.keywords));
  const termCounts = rule.phrases
    .filter(phrase => matchesPhrase(tokens, phrase))
    .map(phrase => phrase.flat().length);
  return Math.max(hasKeyword ? KEYWORD_SCORE : 0, ...termCounts);
}

/** Returns the most specific situation that the query expresses. File order breaks ties. */
export function findSituation(
  tokens: string[],
  content: CareContent,
  asksForRuling: boolean,
): LifeSituation | null {
  const { scripture, exceptions } = content.situationContext;
  if (matchesPhraseList(tokens, scripture)) return null;

  // In "Muss ich fasten, wenn ich krank bin?" the keyword is a condition of the question.
  const includesKeywords = !asksForRuling && isKeywordContext(tokens, content);
  const maskedTokens = maskExceptions(tokens, exceptions);
  const [bestMatch] = content.situationRules
    .map(rule => ({ ...rule, score: scoreRule(maskedTokens, rule, includesKeywords) }))
    .filter(match => match.score > 0)
    .sort(
      (first, second) =>
        Number(first.isGeneral) - Number(second.isGeneral) || second.score - first.score,
    );
  return bestMatch?.situation ?? null;
}
