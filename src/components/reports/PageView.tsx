import { WebView } from 'react-native-webview';
import type { PageViewProps } from './PageView.types';

/** Fills its parent with one sheet. The sheet's viewport tag makes it fit, and a pinch zooms it. */
export function PageView({ html, title }: PageViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      textZoom={100}
      bounces={false}
    />
  );
}
