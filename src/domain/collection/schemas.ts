import { z } from 'zod';

export const MAX_BOOKMARK_COUNT = 2000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LIST_NAME_LENGTH = 40;
export const BOOKMARK_KINDS = ['verse', 'dua', 'topic'] as const;

/** Counts an emoji or a decomposed umlaut once, unlike `String.length`. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC')].length;
}

export function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

export const noteSchema = z
  .string()
  .trim()
  .refine(note => countCharacters(note) <= MAX_NOTE_LENGTH);

export const listNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine(name => countCharacters(name) <= MAX_LIST_NAME_LENGTH);

const bookmarkSchema = z.object({
  id: z.uuid(),
  kind: z.enum(BOOKMARK_KINDS),
  targetId: z.string().min(1).max(200),
  createdAt: z.iso.datetime(),
  note: noteSchema.optional(),
});

const listSchema = z.object({
  id: z.uuid(),
  name: listNameSchema,
  /** Bookmark IDs, in the order in which they were added. */
  itemIds: z.array(z.uuid()),
  createdAt: z.iso.datetime(),
});

export const collectionSchema = z.object({
  bookmarks: z.array(bookmarkSchema),
  lists: z.array(listSchema),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkKind = Bookmark['kind'];
export type BookmarkTarget = Pick<Bookmark, 'kind' | 'targetId'>;
export type CollectionList = z.infer<typeof listSchema>;
export type Collection = z.infer<typeof collectionSchema>;
