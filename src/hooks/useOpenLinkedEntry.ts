import { isJsonEqual } from '@gallwise/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RouteParams } from '@/navigation/routes';

type OpenEntry = <Name extends 'MealDetail' | 'AttackDetail'>(name: Name, params: RouteParams[Name]) => void;

/**
 * Returns a function that opens a detail screen, or goes back if that is the previous screen. A meal and its attack
 * link to each other, so the stack would otherwise grow with every tap.
 */
export function useOpenLinkedEntry(): OpenEntry {
  const navigation = useNavigation();
  return (name, params) => {
    if (!navigation.isFocused()) return;
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === name && isJsonEqual(previousRoute.params, params)) navigation.goBack();
    else navigation.dispatch(CommonActions.navigate(name, params));
  };
}
