import type { packet as english } from '../en/packet';

export const packet: typeof english = {};
