import type { CartLine } from '@splitstep/shared/api/types';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './deviceStorage';
import { onSignOut } from './session';

/** The name is kept for the day that the club stops selling it. */
export type CartItem = CartLine & { name: string };

interface Cart {
  items: CartItem[];
  /** The last order that these very items were checked out as, paid or not. */
  orderId?: string;
}

type Carts = Partial<Record<string, Cart>>;

export const useCarts = create<Carts>()(persist((): Carts => ({}), storedAs('carts')));

onSignOut(() => void useCarts.setState({}, true));
