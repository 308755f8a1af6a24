import { convertQuotationMarks, restoreQuotationMarks } from './quotationMarks';

it.each([
  ['Er sagte: "Geh." Dann ging er.', 'Er sagte: „Geh.“ Dann ging er.'],
  ['"Geh" ("jetzt")', '„Geh“ („jetzt“)'],
  ['und komm zurück."', 'und komm zurück.“'],
])('converts the straight marks in %s', (text, expectedText) => {
  expect(convertQuotationMarks(text)).toBe(expectedText);
});

describe('restoreQuotationMarks', () => {
  it('copies a missing closing mark', () => {
    expect(restoreQuotationMarks('Er sagte: „Geh.', 'Er sagte: "Geh."')).toBe('Er sagte: „Geh.“');
  });

  it('copies no wording from the other edition', () => {
    expect(restoreQuotationMarks('Er rief: „Geh.', 'Sie sagte: "Geh."')).toBe('Er rief: „Geh.“');
  });
});
