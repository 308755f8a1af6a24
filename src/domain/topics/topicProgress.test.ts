import {
  answerQuiz,
  getTopicProgress,
  mergeTopicProgress,
  moveToCard,
  rewindTopic,
} from './topicProgress';

const TEXT_CARD = { type: 'text' };
const TOPIC = {
  id: 'topic',
  version: 1,
  cards: [TEXT_CARD, { type: 'quiz', correctIndex: 1 }, TEXT_CARD],
};
const INITIAL = {
  topicId: 'topic',
  lastCard: 0,
  completed: false,
  quizCorrect: 0,
  quizAnswers: {},
  cardCount: 3,
};
const AT_QUIZ = { ...INITIAL, lastCard: 1 };
const COMPLETED = { ...INITIAL, lastCard: 2, completed: true, quizAnswers: { 1: 0 } };

describe('getTopicProgress', () => {
  it('keeps the progress for a new version with the same card count', () => {
    expect(getTopicProgress([COMPLETED], { ...TOPIC, version: 2 })).toEqual(COMPLETED);
  });

  it('resets the progress when the card count changes', () => {
    const topic = { ...TOPIC, version: 2, cards: [...TOPIC.cards, TEXT_CARD] };

    expect(getTopicProgress([COMPLETED], topic)).toEqual({ ...INITIAL, cardCount: 4 });
  });
});

describe('moveToCard', () => {
  it.each([
    [-1, { lastCard: 0, completed: false }],
    [1, { lastCard: 1, completed: false }],
    [2, { lastCard: 2, completed: true }],
    [3, { lastCard: 2, completed: true }],
  ])('moves to index %i with %j', (cardIndex, expectedProgress) => {
    expect(moveToCard(INITIAL, cardIndex)).toMatchObject(expectedProgress);
  });

  it('keeps a topic completed on the way back', () => {
    expect(moveToCard(COMPLETED, 1).completed).toBe(true);
  });
});

describe('answerQuiz', () => {
  it('counts a correct answer', () => {
    expect(answerQuiz(AT_QUIZ, TOPIC, 1)).toMatchObject({ quizAnswers: { 1: 1 }, quizCorrect: 1 });
  });

  it('ignores a second answer', () => {
    const progress = answerQuiz(AT_QUIZ, TOPIC, 0);

    expect(answerQuiz(progress, TOPIC, 1)).toMatchObject({ quizAnswers: { 1: 0 }, quizCorrect: 0 });
  });
});

it('rewinds a topic without its answers and keeps it completed', () => {
  expect(rewindTopic(COMPLETED)).toEqual({ ...INITIAL, completed: true });
});

describe('mergeTopicProgress', () => {
  it.each([
    ['an unknown topic', [], AT_QUIZ],
    ['a later card', [INITIAL], AT_QUIZ],
    ['a completed topic', [AT_QUIZ], { ...INITIAL, completed: true }],
  ])('takes the imported progress for %s', (_case, local, imported) => {
    expect(mergeTopicProgress(local, [imported])).toEqual([imported]);
  });

  it.each([
    ['an earlier card', INITIAL],
    ['another card count', { ...COMPLETED, cardCount: 4 }],
  ])('keeps the local progress for %s', (_case, imported) => {
    expect(mergeTopicProgress([AT_QUIZ], [imported])).toEqual([AT_QUIZ]);
  });
});
