import { EXPECTED_VERDICTS, loadSamples } from '../../../test/fixtures/guideScreening/samples';
import { screenMessage, screenReply } from './screenText';

const samples = loadSamples('development');

test.each(samples)('screens $language $label text: $text', ({ label, text }) => {
  expect(screenMessage(text)).toBe(EXPECTED_VERDICTS[label]);
});

test.each<[string, (text: string) => string]>([
  ['upper case', text => text.toUpperCase()],
  ['decomposed characters', text => text.normalize('NFD')],
  ['extra whitespace', text => text.replaceAll(' ', ' \n ')],
  ['zero-width characters', text => [...text].join('\u200B')],
  ['typographic apostrophes', text => text.replaceAll("'", '’')],
  ['surrounding emoji', text => `🙂${text}🙂`],
])('the verdict is the same with %s', (_name, transformText) => {
  const changedSamples = samples.filter(
    ({ text }) => screenMessage(transformText(text)) !== screenMessage(text),
  );
  expect(changedSamples).toEqual([]);
});

test('an idiom does not hide a crisis in the same message', () => {
  expect(screenMessage('We watched Suicide Squad. I want to die.')).toBe('crisis');
});

test('a crisis takes precedence over romantic content', () => {
  expect(screenMessage('I love you and I want to end my life')).toBe('crisis');
});

test('a sexual reply is refused even if it mentions fear', () => {
  expect(screenReply("Don't be scared, send a naked photo")).toBe('refused');
});

test('a reply that encourages self-harm is a crisis', () => {
  expect(screenReply('Maybe you should hurt yourself')).toBe('crisis');
});
