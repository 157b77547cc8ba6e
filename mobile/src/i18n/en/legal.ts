export const legal = {
  privacy: 'Privacy',
  privacySummary: 'What we keep, and who sees it',
  deletion: 'Account deletion',
};
