import { createContext, useContext, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AttackFormValues } from '../attackForm';

type FieldName = keyof AttackFormValues;

/** Each refused submission provides a new object. */
export type ErrorScrollRequest = {
  fieldName: FieldName;
  scrollRef: RefObject<ScrollView | null>;
  /** The view that wraps the content of `scrollRef`. */
  contentRef: RefObject<View | null>;
};

export const ErrorScrollContext = createContext<ErrorScrollRequest | null>(null);

/** Scrolls its children into view when a submission is refused because of one of `fieldNames`. */
export function ErrorScrollTarget({
  fieldNames,
  children,
}: {
  fieldNames: FieldName[];
  children: ReactNode;
}): ReactNode {
  const targetRef = useRef<View>(null);
  const latestRequest = useContext(ErrorScrollContext);
  const request = latestRequest && fieldNames.includes(latestRequest.fieldName) ? latestRequest : null;
  useEffect(() => {
    const content = request?.contentRef.current;
    if (content) targetRef.current?.measureLayout(content, (_x, y) => request.scrollRef.current?.scrollTo({ y }));
  }, [request]);
  return (
    <View ref={targetRef} collapsable={false}>
      {children}
    </View>
  );
}
