import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from './page-view-props';

/** Shows HTML with scripts off. Its own viewport tag fits it to the screen, and a pinch zooms. */
export function PageView({ label, html }: PageViewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:')}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
