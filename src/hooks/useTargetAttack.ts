import type { Attack } from '@gallwise/core';
import { useNavigationState } from '@react-navigation/native';
import type { RouteParams } from '@/navigation/routes';
import { useDiary } from '@/stores/hooks';

/** Returns the attack that a missing meal is being added to: the one whose Attack Detail opened Type or paste. */
export function useTargetAttack(): Attack | undefined {
  const attackId = useNavigationState(({ routes }) => {
    const route = routes.find(({ name }, index) => name === 'AttackDetail' && routes[index + 1]?.name === 'TypeMeal');
    return (route?.params as RouteParams['AttackDetail'] | undefined)?.attackId;
  });
  return useDiary((state) => (attackId ? state.attacks.find(({ id }) => id === attackId) : undefined));
}
