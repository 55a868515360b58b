export { PacketPreviewScreen as default } from '@/features/packet/PacketPreviewScreen';
