import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import type { NewsSection } from '../../../domain/documents/news';
import { ManualClock } from '../../../test/support/manualClock';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { createI18n } from '../../i18n/config';
import { createAppStore } from '../../redux/store';
import { fetchNewsSections } from '../../services/news/fetchNewsSections';
import { NewsScreen } from './NewsScreen';

// react-native-web ignores RefreshControl, so the browser tests cannot cover the pull gesture.

jest.useFakeTimers();

const mockServices = { ports: { clock: new ManualClock(), config: {} } };
jest.mock('../../context/ServicesContext', () => ({
  useServices: () => mockServices,
  useSession: () => mockServices,
}));
jest.mock('../../hooks/account/useUser', () => ({ useUser: () => ({ interests: ['music'] }) }));
jest.mock('../../services/news/fetchNewsSections', () => ({ fetchNewsSections: jest.fn() }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useNavigation: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function buildSections(title: string): NewsSection[] {
  const article = {
    title,
    description: '',
    url: 'https://news.test/story',
    source: 'Gazette',
    lean: null,
    published_at: 0,
  };
  return [{ category: 'general', articles: [article], updated_at: 0 }];
}

async function renderNewsScreen() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  await render(
    <Provider store={createAppStore()}>
      <I18nextProvider i18n={createI18n()}>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider languageTags={['en-US']}>
            <NewsScreen />
          </AppearanceProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </Provider>,
  );
}

function getRefreshControlProps() {
  const [scrollView] = screen.container.queryAll(element => 'refreshControl' in element.props);
  return scrollView.props.refreshControl.props;
}

test('pulling down loads newer stories', async () => {
  jest.mocked(fetchNewsSections).mockResolvedValueOnce(buildSections('Earlier story'));
  await renderNewsScreen();
  await screen.findByText('Earlier story');
  jest.mocked(fetchNewsSections).mockResolvedValueOnce(buildSections('Later story'));

  await act(getRefreshControlProps().onRefresh);

  expect(await screen.findByText('Later story')).toBeOnTheScreen();
});

test('pulling down recovers from a failed first load', async () => {
  jest.mocked(fetchNewsSections).mockRejectedValueOnce(new Error('Request failed'));
  await renderNewsScreen();
  await screen.findByText("That didn't load");
  jest.mocked(fetchNewsSections).mockResolvedValueOnce(buildSections('First story'));

  await act(getRefreshControlProps().onRefresh);

  expect(await screen.findByText('First story')).toBeOnTheScreen();
});
