export { PairingScreen as default } from '@/components/sensors/PairingScreen';
