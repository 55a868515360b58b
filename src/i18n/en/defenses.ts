export const defenses = {};
