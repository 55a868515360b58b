export { PacketPickerScreen as default } from '@/features/packet/PacketPickerScreen';
