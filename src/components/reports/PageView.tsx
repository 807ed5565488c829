import { useState } from 'react';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from './PageView.types';

/** A phone that is short of memory would otherwise end and restart the page for ever. */
const MOST_RESTARTS = 3;

/** Fills its parent with one sheet. The sheet's viewport tag makes it fit, and on iOS a pinch zooms it. */
export function PageView({ html, title }: PageViewProps) {
  // The system ends a web view's process while another app is in front, and the view then stays blank.
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts(Math.min(restarts + 1, MOST_RESTARTS));
  return (
    <WebView
      key={restarts}
      aria-label={title}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      // Android's pager takes every sideways drag, so a pinched page could not be moved.
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
