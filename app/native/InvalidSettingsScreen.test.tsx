import { render, screen } from '@testing-library/react-native';
import { InvalidSettingsScreen } from './InvalidSettingsScreen';

test('names each invalid setting', async () => {
  await render(<InvalidSettingsScreen invalidKeys={['firebase.apiKey', 'inviteUrl']} />);
  expect(screen.getByText('firebase.apiKey')).toBeOnTheScreen();
  expect(screen.getByText('inviteUrl')).toBeOnTheScreen();
});
