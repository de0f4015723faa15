import type { ConfigContext } from 'expo/config';
import createConfig from '../app.config';

const CONTEXT = { config: { name: 'Anara' } } as ConfigContext;

function setEnvironment(mode: 'development' | 'production', apiUrl: string) {
  Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => {
  Object.assign(process.env, { NODE_ENV: 'test', EXPO_PUBLIC_API_URL: '' });
});

test.each(['http://api.example', ''])('a release build refuses the API URL %j', (apiUrl) => {
  setEnvironment('production', apiUrl);

  expect(() => createConfig(CONTEXT)).toThrow('must be an https URL');
});

test.each([
  ['production', 'https://api.example'],
  ['development', 'http://192.168.1.20:8000'],
] as const)('a %s build accepts the API URL %s', (mode, apiUrl) => {
  setEnvironment(mode, apiUrl);

  expect(createConfig(CONTEXT)).toMatchObject({ name: 'Anara' });
});
