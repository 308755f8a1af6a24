import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

it('starts a German sentence whose first word is Arabic with a left-to-right mark', () => {
  render(<Text>صبر bedeutet Geduld.</Text>);

  expect(screen.getByText('\u200Eصبر bedeutet Geduld.')).toHaveStyle({ writingDirection: 'ltr' });
});

it('adds no mark to a sentence whose first word is German', () => {
  render(<Text>Geduld heißt صبر.</Text>);

  expect(screen.getByText('Geduld heißt صبر.')).toBeOnTheScreen();
});
