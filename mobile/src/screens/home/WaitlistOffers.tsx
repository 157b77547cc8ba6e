export function WaitlistOffers() {
  return null;
}
