import { createAssessment } from '@/domain/care/createAssessment';
import type { CareContent, LifeSituation, QueryAssessment } from '@/domain/care/types';
import type { VerseReference } from '@/domain/quran/types';

function loadCareContent(): CareContent {
  return require('./generated/care.json');
}

export function listLifeSituations(): LifeSituation[] {
  return loadCareContent().situationRules.map(rule => rule.situation);
}

export function listCrisisVerses(): VerseReference[] {
  return loadCareContent().crisisVerses;
}

export function assessQuery(query: string): QueryAssessment {
  return createAssessment(query, loadCareContent());
}
