import { clickButton, clickElement, runDevCommand } from '../support/openApp';
import { defineScene } from './defineScene';

const progress = { completed: false, quizCorrect: 0, quizAnswers: {}, cardCount: 5 };
const topicProgress = {
  records: [
    { ...progress, topicId: 'root-of-mercy', lastCard: 1 },
    { ...progress, topicId: 'ease-with-hardship', lastCard: 0, completed: true },
  ],
};

function createCardOptions(topicId, lastCard, cardCount = 5) {
  return {
    path: `topics/${topicId}`,
    stored: { topicProgress: { records: [{ ...progress, topicId, lastCard, cardCount }] } },
  };
}

function definePurchaseScene(name, behavior) {
  defineScene(name, { path: 'premium' }, async page => {
    await page.getByText('24,99 €', { exact: true }).waitFor();
    await runDevCommand(page, 'billing', behavior);
    await clickButton(page, 'Jährlich abonnieren');
  });
}

defineScene('discover', {
  path: 'topics',
  now: '2027-01-02T12:00:00+01:00',
  stored: { topicProgress },
  isMain: true,
});
defineScene('discover-offline', { path: 'topics', apiBehavior: 'error' }, page =>
  page.getByText('Offline').waitFor(),
);
defineScene('discover-empty', { path: 'topics', now: '2026-01-09T12:00:00+01:00' });
defineScene('topic-word', createCardOptions('root-of-mercy', 0));
defineScene('topic-root', { ...createCardOptions('root-of-mercy', 1), isMain: true });
defineScene('topic-quiz', createCardOptions('root-of-mercy', 3));
defineScene('topic-quiz-correct', createCardOptions('root-of-mercy', 3), page =>
  clickElement(page, 'radio', 'Mutterleib'),
);
defineScene('topic-quiz-incorrect', createCardOptions('root-of-mercy', 3), page =>
  clickElement(page, 'radio', 'das Lob'),
);
defineScene('topic-last-card', createCardOptions('root-of-mercy', 4));
defineScene('topic-verse-links', createCardOptions('ease-with-hardship', 4, 5));
defineScene('topic-not-found', { path: 'topics/withdrawn-topic' });
defineScene('paywall', { path: 'premium', isMain: true });
defineScene('paywall-loading', { path: 'premium', devCommands: { billing: 'hang' } });
defineScene('paywall-unavailable', { path: 'premium', devCommands: { billing: 'fail' } });
defineScene('paywall-nothing-to-restore', { path: 'premium' }, page =>
  clickButton(page, 'Käufe wiederherstellen'),
);
definePurchaseScene('paywall-buying', 'hang');
definePurchaseScene('paywall-cancelled', 'cancel');
definePurchaseScene('paywall-failed', 'fail');
definePurchaseScene('paywall-pending', 'pending');
defineScene('settings-subscribed', { path: 'settings' }, async page => {
  await clickButton(page, 'Versweise Premium');
  await clickButton(page, 'Jährlich abonnieren');
  await page.getByText('Premium ist aktiv').scrollIntoViewIfNeeded();
});
