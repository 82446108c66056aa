import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

export interface PremiumStatus {
  isPremium: boolean;
}

export function usePremium(): PremiumStatus {
  return { isPremium: useAppSelector((state) => selectAccount(state).entitlement.isPremium) };
}
