import type { rent as english } from '../en/rent';

export const rent: typeof english = {};
