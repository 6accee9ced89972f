import { useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** A scroll view that keeps its focused text input visible and its buttons tappable while typing. */
export function FormScrollView(props: Omit<ScrollViewProps, 'innerViewRef' | 'onLayout'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollProps = useFocusedInputScroll((y) => scrollViewRef.current?.scrollTo({ y }));
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...scrollProps}
    />
  );
}
