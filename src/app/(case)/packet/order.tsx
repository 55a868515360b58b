export { PacketOrderScreen as default } from '@/features/packet/PacketOrderScreen';
