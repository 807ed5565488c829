export const Overlay = () => null;
