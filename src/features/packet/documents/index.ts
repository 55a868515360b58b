// In the app only loadGenerators imports this module, so that pdf-lib stays off the launch path.
export { generatePacket } from './generatePacket';
export { generateSummary } from './generateSummary';
