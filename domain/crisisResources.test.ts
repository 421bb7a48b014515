import { buildDialUrl, getHelplines } from './crisisResources';

test('dial URLs have no spaces and keep a leading zero', () => {
  expect(getHelplines('GB').map(buildDialUrl)).toEqual(['tel:116123', 'tel:08001111']);
});

test('the region code is case-insensitive', () => {
  expect(getHelplines('in').map(buildDialUrl)).toEqual(['tel:14416', 'tel:1098']);
});

test("an unlisted region gets no other region's numbers", () => {
  expect(getHelplines('AQ')).toEqual([]);
});
