import type { Food, MealKind, QuotaKind } from '@gallwise/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** A food that is being checked. `id` becomes the id of the meal if it is saved. */
export type MealDraft = { id: string; kind: MealKind; food: Food; photoKey?: string; barcode?: string };

export type PaywallReason = QuotaKind | 'history' | 'patterns' | 'report' | 'upgrade';
export type LegalDocumentName = 'disclaimer' | 'privacy' | 'terms' | 'sources';

export type TabParams = { Home: undefined; History: undefined; Patterns: undefined; Settings: undefined };

export type RouteParams = {
  Welcome: undefined;
  ResetPassword: { email: string };
  GetHelp: undefined;
  LegalDocument: { name: LegalDocumentName };

  Main: NavigatorScreenParams<TabParams> | undefined;
  PhotoScan: { retryPhotoKey: string } | undefined;
  BarcodeScan: undefined;
  LabelScan: { barcode: string; name?: string; requestId?: string };
  TypeMeal: undefined;
  EatAgain: undefined;
  MealResult: { draft: MealDraft };
  ScoreMethod: undefined;
  Swap: { draft: MealDraft };
  MealIdeas: undefined;
  SavedRecipes: undefined;
  SavedRecipe: { recipeId: string };

  LogAttack: { attackId: string } | undefined;
  MedicalCard: { attackId: string };
  AttackDetail: { attackId: string };
  MealDetail: { mealId: string };
  EditMeal: { mealId: string };
  TriggerMeals: { names: string[] };
  Report: undefined;

  Paywall: { reason: PaywallReason };
  Subscription: undefined;
  EditProfile: undefined;
  TriggerEditor: undefined;
  ExportData: undefined;
  ImportData: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type ScreenMap = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RouteParams {}
  }
}
