import {ActivityIndicator, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {useLocale} from '../../components/useLocale';
import {colors} from '../../constants/theme';
import type {CardEntryPageProps} from '../payments';

// The library passes any other URL, such as a bank app's during 3-D Secure, to
// Linking. Loading it in the web view would fail and discard the form.
const ORIGIN_ALLOWLIST = [
  'https://*',
  'http://*',
  'about:*',
  'blob:*',
  'data:*',
];

export function CardEntryPage({
  url,
  returnUrl,
  onReturn,
  onLoadError,
}: CardEntryPageProps) {
  function handleRequest(request: {url: string}): boolean {
    const isReturn = request.url.startsWith(returnUrl);
    if (isReturn) {
      onReturn(request.url);
    }
    return !isReturn;
  }

  function handleError({nativeEvent}: {nativeEvent: {url: string}}): void {
    // Android loads returnUrl regardless when handleRequest times out.
    if (!nativeEvent.url.startsWith(returnUrl)) {
      onLoadError();
    }
  }

  return (
    <WebView
      source={{uri: url}}
      style={styles.page}
      incognito
      originWhitelist={ORIGIN_ALLOWLIST}
      startInLoadingState
      renderLoading={() => <LoadingIndicator />}
      onShouldStartLoadWithRequest={handleRequest}
      onError={handleError}
      onHttpError={handleError}
      onContentProcessDidTerminate={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
    />
  );
}

function LoadingIndicator() {
  const {t} = useLocale();
  return (
    <ActivityIndicator
      accessibilityLabel={t('wallet.cardEntry.loading')}
      color={colors.primary}
      size="large"
      style={[StyleSheet.absoluteFill, styles.page]}
    />
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: colors.background},
});
