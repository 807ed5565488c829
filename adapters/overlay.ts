import type { ComponentType } from 'react';

/** What a build draws over every screen. A release draws nothing; the demo's twin adds its panel. */
export const Overlay: ComponentType = () => null;
