import type { PageViewProps } from './PageView.types';

export function PageView({ html, title, sheet, scale }: PageViewProps) {
  return (
    <iframe
      srcDoc={html}
      title={title}
      tabIndex={-1}
      style={{
        ...sheet,
        position: 'absolute',
        border: 0,
        scale,
        transformOrigin: '0 0',
        pointerEvents: 'none',
      }}
    />
  );
}
