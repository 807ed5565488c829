export { DemoPanel as Overlay } from '../simulator/DemoPanel';
