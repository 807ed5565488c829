export { knownZone, type LineOf, type PacketLine, type RecordingLine, type WirePacket } from './lines';
export * from './parse';
export * from './play';
