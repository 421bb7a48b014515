import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { PrivateWebView } from './PrivateWebView';

// Runs the library's own JavaScript on a fake native module.
jest.mock('react-native-webview', () => {
  require('react-native').NativeModules.RNCWebViewModule = {
    shouldStartLoadWithLockIdentifier: jest.fn(),
  };
  return jest.requireActual('react-native-webview');
});

async function renderWebView(url = 'https://news.example/story') {
  const handlers = { onProgress: jest.fn(), onNavigate: jest.fn(), onError: jest.fn() };
  await render(<PrivateWebView url={url} accessibilityLabel="Article" {...handlers} />);
  return handlers;
}

function emitNativeEvent(name: string, nativeEvent: object) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  return fireEvent(screen.getByLabelText('Article'), name, event);
}

async function requestNavigation(url: string) {
  await emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  const [isAllowed] =
    NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall;
  return { isAllowed };
}

test('is incognito and denies media capture', async () => {
  await renderWebView();
  expect(screen.getByLabelText('Article').props).toMatchObject({
    incognito: true,
    mediaCapturePermissionGrantType: 'deny',
  });
});

test.each([
  ['https://news.example/next', true],
  ['http://news.example/next', true],
  ['file:///notes.txt', false],
  ['otherapp://open', false],
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
  await renderWebView();
  expect(await requestNavigation(url)).toEqual({ isAllowed });
});

test('does not pass a blocked URL to another app', async () => {
  await renderWebView();
  await requestNavigation('otherapp://open');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('does not load an initial URL of another scheme', async () => {
  await renderWebView('file:///notes.txt');
  expect(screen.queryByLabelText('Article')).toBeNull();
});

test('reports load progress', async () => {
  const { onProgress } = await renderWebView();
  await emitNativeEvent('loadingProgress', { progress: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports navigation', async () => {
  const { onNavigate } = await renderWebView();
  const state = { url: 'https://news.example/next', canGoBack: true };
  await emitNativeEvent('loadingFinish', { ...state, title: 'Next' });
  expect(onNavigate).toHaveBeenCalledWith(state);
});

test.each(['loadingError', 'contentProcessDidTerminate'])('reports %s as an error', async name => {
  const { onError } = await renderWebView();
  await emitNativeEvent(name, {});
  expect(onError).toHaveBeenCalledTimes(1);
});
