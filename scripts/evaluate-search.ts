import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { searchQuran } from '@/content/search';
import { parseJson } from '@/domain/parseJson';
import { getResultKey } from '@/domain/search/runSearch';

const referenceCaseSchema = z.union([
  z.object({ query: z.string(), expected: z.string(), expected_end: z.string().optional() }),
  z.object({ query: z.string(), expected_range: z.tuple([z.int(), z.int()]) }),
]);
const rankingCaseSchema = z.object({ query: z.string(), expected_any: z.array(z.string()) });
const referenceFileSchema = z.object({ cases: z.array(referenceCaseSchema).min(1) });
const rankingFileSchema = z.object({ cases: z.array(rankingCaseSchema).min(1) });

type ReferenceCase = z.infer<typeof referenceCaseSchema>;
type RankingCase = z.infer<typeof rankingCaseSchema>;

function calculateMean(values: number[]): number {
  return Number((values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(4));
}

function isResolvedCorrectly(testCase: ReferenceCase): boolean {
  const outcome = searchQuran(testCase.query, 'bubenheim');
  if ('expected_range' in testCase) {
    return 'validRange' in outcome && outcome.validRange.join() === testCase.expected_range.join();
  }
  if (outcome.status !== 'complete' || outcome.results[0]?.matchType !== 'reference') return false;

  const keys = outcome.results.map(getResultKey);
  const { expected, expected_end: expectedEnd } = testCase;
  return keys[0] === expected && (expectedEnd === undefined || keys.at(-1) === expectedEnd);
}

/** Returns the rank of the first expected verse, counted from 1, or Infinity. */
function findRank({ query, expected_any: expectedKeys }: RankingCase): number {
  const outcome = searchQuran(query, 'bubenheim');
  const results = outcome.status === 'complete' ? outcome.results : [];
  const index = results.findIndex(result => expectedKeys.includes(getResultKey(result)));
  return index < 0 ? Infinity : index + 1;
}

function evaluateReferences(cases: ReferenceCase[]): object {
  const scores = cases.map(testCase => {
    const isCorrect = isResolvedCorrectly(testCase);
    if (!isCorrect) console.log(`incorrect\t${testCase.query}`);
    return Number(isCorrect);
  });
  return { caseCount: cases.length, accuracy: calculateMean(scores) };
}

function evaluateRanking(cases: RankingCase[]): object {
  const ranks = cases.map(testCase => {
    const rank = findRank(testCase);
    if (rank > 5) console.log(`rank ${rank}\t${testCase.query}`);
    return rank;
  });
  return {
    caseCount: cases.length,
    hitAt5: calculateMean(ranks.map(rank => Number(rank <= 5))),
    mrrAt10: calculateMean(ranks.map(rank => (rank <= 10 ? 1 / rank : 0))),
  };
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(2);
}

const fileArgument = process.argv[2] ?? exitWithError('Usage: npm run evaluate:search -- FILE');
// npm runs a script in the project root and passes the caller's directory as INIT_CWD.
const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
if (!existsSync(filePath)) exitWithError(`FILE ${filePath} does not exist`);

const fileContent = parseJson(readFileSync(filePath, 'utf8'));
const referenceFile = referenceFileSchema.safeParse(fileContent);
const rankingFile = rankingFileSchema.safeParse(fileContent);
if (referenceFile.success)
  console.log(JSON.stringify(evaluateReferences(referenceFile.data.cases)));
else if (rankingFile.success) console.log(JSON.stringify(evaluateRanking(rankingFile.data.cases)));
else exitWithError(`FILE ${filePath} has no cases with expected, expected_range or expected_any`);
