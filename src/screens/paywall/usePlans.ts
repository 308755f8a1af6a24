import { useEffect, useState } from 'react';

import type { Plan } from '@/domain/premium/plans';
import { useAppStore } from '@/store/StoresContext';

export interface PlanSelection {
  isLoading: boolean;
  /** Empty while loading and when the store offers none. */
  plans: Plan[];
  selectedPlan: Plan | undefined;
  selectPlan(plan: Plan): void;
  reloadPlans(): void;
}

export function usePlans(): PlanSelection {
  const loadPlans = useAppStore('entitlement', state => state.loadPlans);
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const isLoading = plans === null;

  useEffect(() => {
    if (isLoading) void loadPlans().then(loadedPlans => setPlans(loadedPlans ?? []));
  }, [isLoading, loadPlans]);

  return {
    isLoading,
    plans: plans ?? [],
    selectedPlan: chosenPlan ?? plans?.[0],
    selectPlan: setChosenPlan,
    reloadPlans: () => setPlans(null),
  };
}
