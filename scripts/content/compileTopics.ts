import type { Root } from '@/domain/lexicon/types';
import type { Verse } from '@/domain/quran/types';
import { type RootCard, type Topic, topicSchema } from '@/domain/topics/topic';

import { assertUniqueValues } from './assertions';
import { quoteVerse } from './quran/quoteVerse';
import { ContentError, listContentFiles, readContentFile } from './readContentFile';

function assertRootMatchesLexicon(card: RootCard, roots: Root[], location: string): void {
  const root = roots.find(({ letters }) => letters === card.root);
  if (!root) throw new ContentError(`${location}.root: "${card.root}" is not in the lexicon`);
  if (card.occurrenceCount !== undefined && card.occurrenceCount !== root.occurrenceCount) {
    throw new ContentError(
      `${location}.occurrenceCount: expected ${root.occurrenceCount}, received ${card.occurrenceCount}`,
    );
  }
}

/** Validates the launch and weekly topics, and returns the launch topics, which are bundled. */
export function compileTopics(verses: Verse[], roots: Root[]): Topic[] {
  const launchPaths = listContentFiles('topics/launch');
  const files = [...launchPaths, ...listContentFiles('topics/weekly')].map(relativePath => ({
    location: `content/${relativePath}`,
    isBundled: launchPaths.includes(relativePath),
    topic: readContentFile(relativePath, topicSchema),
  }));
  assertUniqueValues(
    'id',
    files.map(({ location, topic }) => ({ location, value: topic.id })),
  );

  for (const { location, topic } of files) {
    topic.cards.forEach((card, index) => {
      const cardLocation = `${location}: field cards.${index}`;
      card.refs.forEach(reference => quoteVerse(verses, reference, `${cardLocation}.refs`));
      if (card.type === 'root') assertRootMatchesLexicon(card, roots, cardLocation);
    });
  }
  return files.filter(file => file.isBundled).map(file => file.topic);
}
