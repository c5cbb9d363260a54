import {render, screen} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import {CardEntryPage} from './CardEntryPage';

jest.mock('react-native-webview', () => ({WebView: () => null}));

const PAGE_URL = 'https://processor.example/session/1';
const RETURN_URL = 'https://links.example/card-entry';

function renderPage() {
  const callbacks = {onReturn: jest.fn(), onLoadError: jest.fn()};
  render(
    <CardEntryPage url={PAGE_URL} returnUrl={RETURN_URL} {...callbacks} />,
  );
  return {...callbacks, webView: screen.UNSAFE_getByType(WebView).props};
}

it('loads the page and keeps only web schemes in the web view', () => {
  expect(renderPage().webView).toMatchObject({
    source: {uri: PAGE_URL},
    originWhitelist: ['https://*', 'http://*', 'about:*', 'blob:*', 'data:*'],
  });
});

it('reports the return URL without loading it', () => {
  const {webView, onReturn} = renderPage();

  const shouldLoad = webView.onShouldStartLoadWithRequest({
    url: `${RETURN_URL}?token=abc`,
  });

  expect(shouldLoad).toBe(false);
  expect(onReturn).toHaveBeenCalledWith(`${RETURN_URL}?token=abc`);
});

it('loads a 3-D Secure page from another host', () => {
  const {webView, onReturn} = renderPage();

  expect(
    webView.onShouldStartLoadWithRequest({
      url: 'https://bank.example/challenge',
    }),
  ).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();
});

it.each([
  'onError',
  'onHttpError',
  'onContentProcessDidTerminate',
  'onRenderProcessGone',
])('reports %s as a load error', eventName => {
  const {webView, onLoadError} = renderPage();

  webView[eventName]({nativeEvent: {url: PAGE_URL}});

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('ignores a load error of the return URL', () => {
  const {webView, onLoadError} = renderPage();

  webView.onError({nativeEvent: {url: RETURN_URL}});

  expect(onLoadError).not.toHaveBeenCalled();
});
