export const legal = { privacy: { title: 'Privacy policy' }, terms: { title: 'Terms of use' } } as const;
