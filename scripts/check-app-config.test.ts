import createAppConfig from '../app.config';

function evaluateConfig(mode, apiUrl, config = {}) {
  Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });
  if (apiUrl === undefined) delete process.env.EXPO_PUBLIC_API_URL;
  return createAppConfig({ config });
}

it.each([
  ['production', 'https://api.example.org'],
  ['development', 'http://localhost:8000'],
  ['development', undefined],
])('embeds the API URL of a %s build: %s', (mode, apiUrl) => {
  expect(evaluateConfig(mode, apiUrl).extra).toEqual({ apiUrl });
});

it.each([
  ['production', undefined, 'https:// URL, but EXPO_PUBLIC_API_URL is not set'],
  ['production', '', 'EXPO_PUBLIC_API_URL is ""'],
  ['production', 'http://api.example.org', 'EXPO_PUBLIC_API_URL is "http://api.example.org"'],
  ['production', 'https://', 'EXPO_PUBLIC_API_URL is "https://"'],
  ['development', 'localhost:8000', 'EXPO_PUBLIC_API_URL is "localhost:8000"'],
])('fails a %s build with the API URL %p', (mode, apiUrl, expectedMessage) => {
  expect(() => evaluateConfig(mode, apiUrl)).toThrow(expectedMessage);
});

it("keeps the publisher's details from app.json", () => {
  const config = { extra: { publisher: { name: 'Testverlag' } } };

  expect(evaluateConfig('development', undefined, config).extra.publisher.name).toBe('Testverlag');
});
