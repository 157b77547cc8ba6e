import { useClub } from './clubs';
import { useServices } from './services';

/** A card needs a processor on both sides: the server's gateway and the app's billing. */
export function useAcceptsCard(): boolean {
  const { billing } = useServices();
  return useClub().acceptsCard && billing !== undefined;
}
