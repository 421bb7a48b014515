import { parseSettings } from './parseSettings';

const settings = {
  firebase: { apiKey: 'key', projectId: 'demo-porchlight', appId: '1:2:web:3' },
  operatorName: 'Example Ltd',
  contactEmail: 'help@example.com',
  inviteUrl: 'https://example.com/get',
};

test('accepts complete settings', () => {
  expect(parseSettings(settings)).toEqual({ isValid: true, settings });
});

test('trims whitespace around a pasted value', () => {
  const result = parseSettings({ ...settings, contactEmail: ' help@example.com\n' });
  expect(result).toEqual({ isValid: true, settings });
});

test.each([
  [{ firebase: { apiKey: ' ', appId: '1' } }, ['firebase.apiKey', 'firebase.projectId']],
  [{ operatorName: undefined }, ['operatorName']],
  [{ contactEmail: '' }, ['contactEmail']],
  [{ contactEmail: 'help' }, ['contactEmail']],
  [{ inviteUrl: 'example.com/get' }, ['inviteUrl']],
])('for %j, names %j', (fields, invalidKeys) => {
  expect(parseSettings({ ...settings, ...fields })).toEqual({ isValid: false, invalidKeys });
});
