// For screens. The report imports each drawing from its own file, since `Chart` needs React Native.
export { BarChart } from './BarChart';
export { Chart } from './Chart';
export { FlowChart } from './FlowChart';
export { GrowthChart } from './GrowthChart';
export { Hypnogram, stageLook } from './Hypnogram';
export { RangeChart } from './RangeChart';
export { ReadingsChart } from './ReadingsChart';
export { SpanTimeline } from './SpanTimeline';
export { Sparkline } from './Sparkline';
export { TrendChart } from './TrendChart';
