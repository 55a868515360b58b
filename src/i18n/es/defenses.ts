import type { defenses as english } from '../en/defenses';

export const defenses: typeof english = {};
